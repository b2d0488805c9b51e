const { createHash } = require('node:crypto');

/** What Babel compiles differently for iOS and for Android. */
const BY_PLATFORM = /\bPlatform\b|EXPO_OS|use dom/;
const SCRIPT = /\.[cm]?[jt]sx?$/;

const compiled = new Map();

/**
 * A Metro transformer. When both phones' release bundles are built together, it compiles a script
 * that is the same for both only once.
 */
function transform(config, projectRoot, path, source, options) {
  const compile = () =>
    require(config.innerTransformerPath).transform(config, projectRoot, path, source, options);
  const { platform, ...shared } = options;
  const isForRelease = !options.dev && (platform === 'ios' || platform === 'android');
  if (!isForRelease || !SCRIPT.test(path) || BY_PLATFORM.test(source)) return compile();

  const key = createHash('sha256')
    .update(JSON.stringify([path, shared]))
    .update(source)
    .digest('hex');
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
}

module.exports = { BY_PLATFORM, transform };
