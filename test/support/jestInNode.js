/** Code that runs in Node needs only its types stripped, which is far quicker than Expo's preset. */
module.exports = {
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The FTP tests also run the phone's socket library, which ships as ES modules.
  transform: {
    '\\.tsx?$|react-native-tcp-socket.+\\.js$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: ['/node_modules/(?!react-native-tcp-socket/src/)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};
