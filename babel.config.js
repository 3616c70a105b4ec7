const { assertReleaseApiUrl, getEnvFilePath } = require('./scripts/phone-settings.cjs');

module.exports = api => {
  const isRelease = api.env('production');
  const envFilePath = getEnvFilePath(isRelease ? 'production' : 'development');
  if (isRelease) {
    assertReleaseApiUrl(envFilePath);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { path: envFilePath, allowlist: ['API_URL'], quiet: true }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ...(isRelease ? [['transform-remove-console', { exclude: ['error'] }]] : []),
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
