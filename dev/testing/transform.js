const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');
const { extname } = require('node:path');

/** Flow, Expo's inlined settings, worklets and hoisted mocks each need a Babel plugin. */
const NEEDS_BABEL =
  /@flow|@noflow|process\.env\.EXPO|worklet|react-native-(reanimated|gesture-handler)|codegenNative|jest\.mock/;
const ALWAYS_BABEL = /node_modules\/(@?react-native|react-native-(reanimated|worklets))\//;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Compiles with esbuild wherever it can, since Babel takes minutes over a phone's modules. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      if (ALWAYS_BABEL.test(path) || NEEDS_BABEL.test(source))
        return babel.process(source, path, options);
      return transformSync(source, {
        // Named .mjs, a file would get the whole of a compiled module as its default import.
        sourcefile: path.replace(/\.mjs$/, '.js'),
        loader: LOADERS[extname(path)] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        sourcemap: 'both',
        supported: { 'dynamic-import': false },
      });
    },
  };
};
