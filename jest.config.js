const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@noble/hashes',
  '@notifee',
  '@dr.pogodin',
  'd3-[^/]*',
  'immer',
  'internmap',
  'react-redux',
];

const appProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

// The preset resolves modules as iOS does. This project boots the phone entry point as Android too.
const androidProject = {
  ...appProject,
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testMatch: ['**/test/phone/*.test.js'],
};

module.exports = {
  projects: [appProject, androidProject],
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
