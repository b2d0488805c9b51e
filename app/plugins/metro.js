const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { withUniwindConfig } = require('uniwind/metro');

/** Metro for any Expo project that bundles this app. */
exports.createMetroConfig = (projectRoot) => {
  const inApp = (file) => path.relative(projectRoot, path.join(__dirname, '..', file));
  const config = getDefaultConfig(projectRoot);

  // A module is evaluated when it is first used, so launch doesn't pay for every screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  const styled = withUniwindConfig(config, {
    cssEntryFile: inApp('global.css'),
    dtsFile: inApp('src/uniwind-types.d.ts'),
  });
  return {
    ...styled,
    transformerPath: require.resolve('./compile-once'),
    transformer: { ...styled.transformer, innerTransformerPath: styled.transformerPath },
  };
};
