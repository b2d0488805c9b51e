const { getDefaultConfig } = require('expo/metro-config');
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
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
  const transformerPath = require.resolve('./compile-once');
  return {
    ...styled,
    transformerPath,
    // Expo leaves a custom transformer out of the cache's key.
    cacheVersion: hash('sha256', readFileSync(transformerPath)),
    transformer: { ...styled.transformer, innerTransformerPath: styled.transformerPath },
  };
};
