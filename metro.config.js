const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getCacheVersion } = require('./buildEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: getCacheVersion(process.env),
  resolver: { blockList: [/[/\\](\.dev|\.venv|\.hypothesis|\.\w+_cache|__pycache__|test-results)([/\\]|$)/] },
});
