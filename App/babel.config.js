module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // A function, because Metro also loads this configuration without a file name.
      exclude: fileName => fileName?.includes('node_modules'),
      plugins: [
        ['module-resolver', { cwd: __dirname, alias: { '@app': './app' } }],
        // Bundles only the Paper components in use.
        'react-native-paper/babel',
      ],
    },
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
