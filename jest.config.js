const { availableParallelism } = require('node:os');

process.env.TZ = 'Asia/Riyadh';
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

/** Code without React Native imports runs once, in Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/services/device/'],
  moduleNameMapper,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    setupFiles: ['<rootDir>/test/setup/mockNativeModules.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first screen test of a file also transforms and loads every route.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the time on a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  workerIdleMemoryLimit: '1500MB',
};
