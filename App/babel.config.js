module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@app': './app' } }],
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
