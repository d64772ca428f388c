module.exports = {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/server/**/*.test.ts', '<rootDir>/test/server/**/*.test.ts'],
  // Fastify's `inject` loads `cookie`, which is an ES module.
  transformIgnorePatterns: ['/node_modules/(?!cookie/)'],
  // The first test of a file also creates and migrates its database.
  testTimeout: 60_000,
  // Each worker opens up to 20 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 2,
};
