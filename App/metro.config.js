const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the repository root. Metro resolves no file outside these, so none from dev/.
  watchFolders: ['node_modules', 'packages/domain'].map(directory =>
    path.resolve(__dirname, '..', directory),
  ),
});
