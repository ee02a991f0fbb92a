const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');

// The renderer is the only substitution. preview/index.tsx passes in the rest.
const RENDERER_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(getDefaultConfig(repositoryRoot), {
  projectRoot: repositoryRoot,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: [/\/(screenshots|test-results)\//],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        RENDERER_ALIASES[moduleName] ?? moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
