const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['./src', './server', './core'];
const SHARED_APP = ['./src/components', './src/hooks', './src/lib', './src/constants'];
const NOT_ON_PHONES = [
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat|Locale)$/]',
  'MemberExpression[object.name=/^(crypto|Buffer|WebAssembly|Iterator|Temporal|localStorage)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[property.name=/^(toSorted|fromAsync|formatRange|throwIfAborted|toArray|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)$/]:not([object.name="Children"])',
  'CallExpression[callee.property.name=/^(union|intersection|difference)$/]:not([callee.object.name="z"])',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop)$/]:not([object.callee.object.name="Object"])',
  'Literal[regex.flags=/v/]',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: SHIPPED, from: ['./dev', './test', './bench'] },
            { target: './core', from: ['./src', './server'] },
            { target: './server', from: './src' },
            { target: './src', from: './server' },
            { target: './src/features', from: './src/app' },
            { target: SHARED_APP, from: ['./src/app', './src/features'] },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@salterio/**', group: 'external' },
            { pattern: '{@,@assets,@content}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    // Node and browsers have these, so no test would notice that a phone does not.
    files: ['src/**', 'core/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NOT_ON_PHONES.map((selector) => ({ selector, message: 'Hermes may lack this.' })),
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo-*'] }],
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seeded generator.' },
      ],
    },
  },
  {
    // Playwright's fixtures and Fastify's plugins are no React hooks.
    files: ['test/**', 'bench/**', 'server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
