process.env.TZ = 'Europe/London';

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

// Every test runs on iOS. Android repeats those whose code or libraries differ by platform.
const TEST_PATTERNS = {
  ios: ['**/*.test?(.ios).ts?(x)'],
  android: [
    '**/*.test.android.ts?(x)',
    '**/src/__tests__/*.test.tsx',
    '**/src/lib/device/**/*.test.ts?(x)',
    '**/{pickPhoto,useDeviceLocation,venueAddress}.test.ts',
  ],
};

function createProject([platform, testMatch]) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The entry that Metro resolves. Worklets do not work in the package's CommonJS build.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // expo-router's testing library installs this mock, which the bottom sheet cannot run on.
      '^react-native-reanimated/mock$': '<rootDir>/test/jest/reanimated.ts',
    },
  };
}

module.exports = {
  projects: Object.entries(TEST_PATTERNS).map(createProject),
  globalSetup: '<rootDir>/test/globalSetup.ts',
  maxWorkers: 2,
  // The first test of a cold run compiles the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
