const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

/** The Node tests whose results could depend on the phone's time zone. */
const CLOCK_TESTS = [
  '<rootDir>/src/core/time/**/*.test.ts',
  '<rootDir>/src/features/{bikes,commutes,fares,home,lines,planner,routines,station-detail,timetable}/**/*.test.ts',
];

function createNodeProject(displayName, timeZone, testMatch) {
  return {
    displayName,
    testEnvironment: '<rootDir>/tests/support/time-zone-environment.js',
    testEnvironmentOptions: { baseEnvironment: 'jest-environment-node', timeZone },
    testMatch: [...testMatch, '!**/*.native.test.ts'],
    moduleNameMapper,
  };
}

/** Runs `*.test.tsx` (screens) and `*.native.test.ts` (adapters) under one platform's preset. */
function createNativeProject(platform, timeZone) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/time-zone-environment.js',
    testEnvironmentOptions: {
      ...preset.testEnvironmentOptions,
      baseEnvironment: preset.testEnvironment,
      timeZone,
    },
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
    createNodeProject('node', 'UTC', ['<rootDir>/**/*.test.ts']),
    createNodeProject('node-tokyo', 'Asia/Tokyo', CLOCK_TESTS),
    createNodeProject('node-new-york', 'America/New_York', CLOCK_TESTS),
    createNativeProject('ios', 'Asia/Tokyo'),
    createNativeProject('android', 'America/New_York'),
  ],
};
