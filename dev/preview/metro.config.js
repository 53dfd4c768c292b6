/** Metro for the browser. Its only mapping is react-native to react-native-web. */
const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../../metro.base.config'), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  reporter: {
    update: event =>
      event.type === 'bundling_error' && console.error(event.error.message),
  },
});
