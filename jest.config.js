const { availableParallelism } = require('node:os');

const inNode = require('./test/support/jestInNode');

module.exports = {
  testTimeout: 90_000,
  // Jest would use one worker on two cores, though these tests spend much of their time waiting.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  globalSetup: './scripts/applyPatches.js',
  projects: [
    {
      ...inNode,
      displayName: 'core',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(browser|phone|contracts|interop)/'],
    },
    {
      ...inNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/support/buildWebApp.ts',
      setupFilesAfterEnv: [...inNode.setupFilesAfterEnv, '<rootDir>/test/browser/support/setup.ts'],
    },
    ...require('./test/phone/jestProjects'),
  ],
};
