const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/** `APP_ENV` selects another file than the default of `buildMode`, for example `.env.staging`. */
function getEnvFilePath(buildMode) {
  return path.join(__dirname, '..', `.env.${process.env.APP_ENV || buildMode}`);
}

/** Uses react-native-dotenv's precedence: the process environment, `<file>.local`, then the file. */
function readApiUrl(envFilePath) {
  const fileValues = [`${envFilePath}.local`, envFilePath]
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')).API_URL);
  return [process.env.API_URL, ...fileValues].find(Boolean) ?? '';
}

function assertReleaseApiUrl(envFilePath) {
  const apiUrl = readApiUrl(envFilePath);
  if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires API_URL to be an https:// URL, but it is "${apiUrl}". ` +
        `Set it in ${path.basename(envFilePath)} or in the environment.`,
    );
  }
}

module.exports = { assertReleaseApiUrl, getEnvFilePath, readApiUrl };
