const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { extname, join } = require('node:path');
const { BY_PLATFORM } = require('../../app/plugins/compile-once');

/** Flow, Expo's inlined settings, worklets and hoisted mocks each need a Babel plugin. */
const NEEDS_BABEL =
  /@flow|@noflow|process\.env\.EXPO|worklet|react-native-(reanimated|gesture-handler)|codegenNative|jest\.mock/;
const ALWAYS_BABEL = /node_modules\/(@?react-native|react-native-(reanimated|worklets))\//;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
/** Jest is handed the map as well, and this copy would be read again for every test file. */
const INLINE_MAP = /\n\/\/# sourceMappingURL=data:.*$/;

const digest = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = digest(
  ...[__filename, '../../app/babel.config.js', '../../package-lock.json'].map((file) =>
    readFileSync(require.resolve(file)),
  ),
);

/** Workers may write the same file at once, so it appears whole or not at all. */
function cached(file, compute) {
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const result = compute();
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(result));
  renameSync(draft, file);
  return result;
}

function withEsbuild(source, path) {
  return transformSync(source, {
    // Named .mjs, a file would get the whole of a compiled module as its default import.
    sourcefile: path.replace(/\.mjs$/, '.js'),
    loader: LOADERS[extname(path)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: 'external',
    supported: { 'dynamic-import': false },
  });
}

/** Compiles with esbuild wherever it can, since Babel takes minutes over a phone's modules. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  const { platform, ...caller } = babelOptions.caller ?? {};
  const settings = digest(TOOLS, process.env.NODE_ENV, JSON.stringify({ ...babelOptions, caller }));

  const getCacheKey = (source, path, { instrument }) =>
    digest(settings, BY_PLATFORM.test(source) && platform, instrument, path, source);

  function withBabel(...input) {
    const { code, map } = babel.process(...input);
    return { code: code.replace(INLINE_MAP, ''), map };
  }

  return {
    getCacheKey,
    process(source, path, options) {
      const compile = ALWAYS_BABEL.test(path) || NEEDS_BABEL.test(source) ? withBabel : withEsbuild;
      // Jest's own cache is kept by project, so iOS and Android would each compile everything.
      const file = join(options.config.cacheDirectory, getCacheKey(source, path, options));
      return cached(file, () => compile(source, path, options));
    },
  };
};
