const expoPreset = require('jest-expo/jest-preset');

const PLATFORMS = ['ios', 'android'];

// Babel also transforms cheap-ruler, an ES module, and the bottom sheet, which has worklets.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(cheap-ruler|@gorhom|'),
);

/** Pure logic runs once, in Node. */
const unitProject = {
  displayName: 'unit',
  roots: ['<rootDir>/test/lib'],
  transformIgnorePatterns,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
};

/** Screens and device services run on each platform's preset. */
const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens', '<rootDir>/test/device'],
  transformIgnorePatterns,
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: {
    // The react-native export condition selects ES modules, which the preset does not transform.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^nanoid/non-secure$': '<rootDir>/node_modules/nanoid/non-secure/index.cjs',
    '^yaml$': '<rootDir>/node_modules/yaml/dist/index.js',
    // Worklets are compiled from the package's source, as Metro does.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
});

module.exports = {
  // With an empty transform cache, the first render of the router exceeds the 5 s default.
  testTimeout: 180000,
  // The default is one fewer than the core count, which is serial on 2 cores.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/sequencer.js',
  projects: [unitProject, ...PLATFORMS.map(createPlatformProject)],
};
