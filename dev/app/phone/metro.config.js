import path from 'node:path';

import { mergeConfig } from '@react-native/metro-config';

import releaseConfig from '../../../App/metro.config.js';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

export default mergeConfig(releaseConfig, {
  watchFolders: [
    ...releaseConfig.watchFolders,
    path.join(REPOSITORY_DIRECTORY, 'dev/app'),
  ],
  // A debug build requests `dev/app/phone/index`, and a bundle's URL cannot leave the server root.
  server: { unstable_serverRoot: REPOSITORY_DIRECTORY },
});
