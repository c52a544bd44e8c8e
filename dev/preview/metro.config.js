const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// Selects the browser renderer and nothing else: index.js passes the stand-ins to the app.
function resolveRequest(context, moduleName, platform) {
  const request = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({ ...context, preferNativePlatform: false }, request, platform);
}

module.exports = mergeConfig(phoneConfig, {
  reporter: { update() {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
