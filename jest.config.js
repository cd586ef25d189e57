const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Code that runs in Node needs only its types stripped, which is far quicker than Expo's preset. */
const inNode = {
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: alias,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'core',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(browser|phone|interop)/'],
    },
  ],
};
