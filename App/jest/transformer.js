const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const babelTransformer = createTransformer();

const BABEL_ONLY_SYNTAX_PATTERN = /@flow|jest\.mock\(/;

// With an empty cache, Babel takes minutes over the libraries, so esbuild handles those that it can.
module.exports = {
  // Omitting the project's configuration lets iOS and Android share results.
  getCacheKey: (source, path, options) =>
    babelTransformer.getCacheKey(source, path, {
      ...options,
      configString: '',
    }),
  process(source, path, options) {
    if (
      !path.includes('node_modules') ||
      BABEL_ONLY_SYNTAX_PATTERN.test(source)
    ) {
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
