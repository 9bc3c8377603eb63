const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/tests/**'];
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
].map((api) => ({ ...api, message: 'Hermes does not have it.' }));

const WHOLE_PACKAGES = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by subpath: the whole package would be bundled.',
}));
const REACT = ['react', 'react-dom', 'zustand'];
const layers = (...names) => names.flatMap((name) => [`@/${name}/*`, `../**/${name}/*`]);

/** Imports point one way: app → components, hooks → store → services → core. */
const forbidImports = (files, group, rules = {}) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: WHOLE_PACKAGES, patterns: [{ group, message: 'See docs/architecture.md.' }] },
    ],
    'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    '@typescript-eslint/explicit-module-boundary-types': 'error',
    ...rules,
  },
});

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/', '**/*.generated.*'] },
  ...expo,
  {
    // The compiler resolves imports, path aliases and platform twins included.
    rules: { 'import/no-unresolved': 'off' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  forbidImports(['apps/mobile/app/**/*.tsx'], layers('store', 'services')),
  forbidImports(['apps/mobile/src/components/**/*.{ts,tsx}'], layers('store', 'services', 'app')),
  forbidImports(['apps/mobile/src/hooks/**/*.ts'], layers('components', 'app')),
  forbidImports(['apps/mobile/src/store/**/*.ts'], layers('hooks', 'components', 'app')),
  forbidImports(
    ['apps/mobile/src/{services,constants}/**/*.ts'],
    [...layers('store', 'hooks', 'components', 'app'), ...REACT],
  ),
  forbidImports(
    ['packages/core/src/**/*.ts'],
    ['@/*', '@allergy-forecast/*', 'node:*', 'expo', 'expo-*', 'react-native*', ...REACT],
    {
      'no-restricted-syntax': [
        'error',
        ...[
          "MemberExpression[object.name='Date'][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name='Math'][property.name='random']",
        ].map((selector) => ({ selector, message: 'Core is pure: take it as an argument.' })),
      ],
    },
  ),
];
