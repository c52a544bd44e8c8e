const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[/\\](\.dev|\.venv|\.hypothesis|\.\w+_cache|__pycache__|test-results)([/\\]|$)/] },
});
