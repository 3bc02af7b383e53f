const { readFileSync } = require('node:fs');

const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const babelTransformer = createTransformer();

const BABEL_ONLY_SYNTAX_PATTERN = /@flow|jest\.mock\(/;

// These libraries leave their worklets for the app's Babel plugin to compile.
const WORKLET_LIBRARY_PATTERN = /bottom-sheet|reanimated-carousel/;
const WORKLET_PATTERN = /worklet|useAnimated|useDerivedValue/;
const TRANSFORMER_SOURCE = readFileSync(__filename, 'utf8');

// With an empty cache, Babel takes minutes over the libraries, so esbuild handles those that it can.
function requiresBabel(source, path) {
  return (
    !path.includes('node_modules') ||
    BABEL_ONLY_SYNTAX_PATTERN.test(source) ||
    (WORKLET_LIBRARY_PATTERN.test(path) && WORKLET_PATTERN.test(source))
  );
}

module.exports = {
  getCacheKey: (source, path, options) =>
    babelTransformer.getCacheKey(source, path, {
      ...options,
      configString: options.configString + TRANSFORMER_SOURCE,
    }),
  process(source, path, options) {
    if (requiresBabel(source, path)) {
      return babelTransformer.process(source, path, options);
    }
    const { code } = transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
