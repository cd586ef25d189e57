const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const hermesRules = require('./scripts/hermesRules');

const standIns = {
  regex: '(^|/)(dev|test)/|^node:',
  message: 'The app ships without dev/, test/ and Node.',
};
const phoneLibraries = {
  regex:
    '^(@/phone/|onnxruntime-react-native|react-native-(tcp-socket|maps|background-actions|nitro)|' +
    'expo-(sqlite|file-system|location|speech|notifications|network|device|crypto|sharing|' +
    'task-manager|media-library|document-picker|image-picker|image-manipulator))',
  message: 'Only src/phone/ touches a phone-only library; go through a port.',
};
const storage = {
  regex: '^(@/db/|drizzle-orm)',
  allowTypeImports: true,
  message: "Screens hold no SQL; call the core's API.",
};
const react = {
  regex: '^(react|react-native|@/(screens|components|hooks|navigation|context|store)/.*)$',
  allowTypeImports: true,
  message: 'The core runs without React.',
};
const impure = {
  regex: '^@/(?!rules/|types/|utils/)',
  allowTypeImports: true,
  message: 'Rules are pure: they import only other rules, types and utils.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'ios', 'android', '.data', 'packs']),
  expo,
  {
    rules: {
      // tsc checks these, without parsing every library a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['src/**'], rules: { 'import/no-default-export': 'error' } },
  { files: ['index.ts', 'App.tsx', '{src,modules}/**/*.{ts,tsx}'], rules: hermesRules },
  forbid(['src/**/*.ts'], standIns, phoneLibraries, react),
  forbid(['src/rules/**/*.ts'], standIns, phoneLibraries, react, impure),
  forbid(
    ['App.tsx', 'src/{screens,components,hooks,navigation,context,store}/**/*.{ts,tsx}'],
    standIns,
    phoneLibraries,
    storage,
  ),
  forbid(['index.ts', 'src/phone/**/*.{ts,tsx}'], standIns),
]);
