const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

/** Runs `*.test.tsx` (screens) and `*.native.test.ts` (adapters) under one platform's preset. */
function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.native.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-setup.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/*.native.test.ts'],
      moduleNameMapper,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
