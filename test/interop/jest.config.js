/** These tests need curl, Python, ExifTool, xmllint and unzip, so `npm test` leaves them out. */
module.exports = {
  ...require('../support/jestInNode'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
  testTimeout: 90_000,
};
