const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { withUniwindConfig } = require('uniwind/metro');

const HAS_TWO_BUILDS = /^(zod|react-hook-form)(\/|$)/;
const AS_IMPORT = { isESMImport: true, mainFields: ['module', 'main'] };

/** Metro for any Expo project that bundles this app. */
exports.createMetroConfig = (projectRoot) => {
  const inApp = (file) => path.relative(projectRoot, path.join(__dirname, '..', file));
  const config = getDefaultConfig(projectRoot);

  // A module is evaluated when it is first used, so launch doesn't pay for every screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // The app imports these and the form resolver requires them, which would bundle each one twice.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      HAS_TWO_BUILDS.test(name) ? { ...context, ...AS_IMPORT } : context,
      name,
      platform,
    );

  return withUniwindConfig(config, {
    cssEntryFile: inApp('global.css'),
    dtsFile: inApp('src/uniwind-types.d.ts'),
  });
};
