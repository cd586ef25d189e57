/** All of a phone build that needs no SDK. It takes minutes, so `npm test` leaves it out. */
module.exports = {
  ...require('../../support/jestInNode'),
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/phone/build/*.test.ts'],
  globalSetup: '<rootDir>/scripts/applyPatches.js',
  testTimeout: 900_000,
};
