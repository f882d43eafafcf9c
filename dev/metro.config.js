const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const STAND_INS = path.join(__dirname, 'web');
const REPLACED = [
  'react-native',
  'react-native-svg',
  'react-native-linear-gradient',
];

const resolveRequest = (context, name, platform) => {
  if (name.endsWith('.css')) {
    return { type: 'empty' };
  }
  const standIn = path.join(STAND_INS, name);
  const isReplaced =
    REPLACED.includes(name) && context.originModulePath !== `${standIn}.js`;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    isReplaced ? standIn : name,
    platform,
  );
};

// NativeWind's Metro plugin is left out: on the web its classes are plain CSS.
module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  reporter: { update: () => {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest,
    useWatchman: false,
  },
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
