const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: './jest/resolver.js',
  globals: { EXPECTED_PLATFORM: platform },
  transform: { '^.+\\.(js|ts|tsx)$': './jest/transformer.js' },
  roots: ['<rootDir>/app', '<rootDir>/native'],
  testMatch,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./jest/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
});

// Every test runs as iOS; a `*.platforms.test.tsx` file runs as Android too.
module.exports = {
  testTimeout: 120_000,
  // On two cores, the default is one worker.
  maxWorkers: 2,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.platforms.test.ts?(x)']),
  ],
};
