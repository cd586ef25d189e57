const inNode = require('../support/jestInNode');

/** The adapters run on these libraries' own JavaScript, which ships as TypeScript or ES modules. */
const LIBRARIES = 'react-native-tcp-socket/src|expo-(asset|file-system)/src|expo-sqlite/build';

const adapters = {
  ...inNode,
  displayName: 'adapters',
  testMatch: ['<rootDir>/test/{contracts,phone}/*.test.ts'],
  transform: { [`\\.tsx?$|/(${LIBRARIES})/`]: Object.values(inNode.transform)[0] },
  transformIgnorePatterns: [`/node_modules/(?!${LIBRARIES})`],
};

const WRITTEN_IN_FLOW = '/node_modules/@?react-native/';
const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@reduxjs|immer|react-redux|' +
  'd3-|internmap';

const swc = (parser) => [
  '@swc/jest',
  {
    jsc: {
      parser,
      target: 'es2021',
      transform: {
        useDefineForClassFields: false,
        react: { runtime: 'automatic', importSource: 'nativewind' },
      },
    },
  },
];

/** Babel takes a minute over the whole app, so it gets only what nothing else can read. */
const wholeApp = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [`<rootDir>/test/phone/app/{entry,*.${platform}}.test.tsx`],
  globals: { PHONE_PLATFORM: platform },
  testEnvironment: '<rootDir>/test/phone/app/environment.js',
  setupFiles: ['<rootDir>/test/phone/app/setup.ts'],
  setupFilesAfterEnv: inNode.setupFilesAfterEnv,
  transform: {
    'global\\.css$': ['<rootDir>/test/phone/app/cssTransformer.js', { platform }],
    [`${WRITTEN_IN_FLOW}.+\\.js$`]: [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], caller: { name: 'metro', platform } },
    ],
    '\\.m?jsx?$': swc({ syntax: 'ecmascript', jsx: true }),
    '\\.ts$': swc({ syntax: 'typescript' }),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
});

module.exports = [adapters, wholeApp('ios'), wholeApp('android')];
