const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getEnvFilePath, readApiUrl } = require('./scripts/phone-settings.cjs');

const apiUrls = ['development', 'production'].map(mode => readApiUrl(getEnvFilePath(mode)));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a changed value must invalidate the transform cache.
  cacheVersion: apiUrls.join(' '),
});
