const { builtinModules } = require('node:module');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const SRC = 'apps/mobile/src';
const TESTS = ['**/__tests__/**', `${SRC}/test-utils/**`];

/** A layer imports only from those after it. */
const LAYERS = ['core', 'components', 'hooks', 'stores', 'services'];
/** These serve every layer, so they import from none. */
const SHARED = ['theme', 'i18n', 'utils'];

const folders = (/** @type {string[]} */ names) => names.map((name) => `${SRC}/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `${SRC}/${layer}`,
    from: folders(LAYERS.slice(0, index + 1)),
    message: `Imports run one way: ${LAYERS.join(', ')}, domain.`,
  })),
  {
    target: folders(SHARED),
    from: folders(LAYERS),
    message: `${SHARED.join(', ')} serve every layer and import from none.`,
  },
  { target: SRC, from: `${SRC}/test-utils`, message: 'Fakes live in tests only.' },
  { target: 'packages', from: 'apps', message: 'The rules know nothing of the app.' },
];

const PASS_IT_IN = 'The rules read no clock and roll no dice: pass the value in.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'test-results',
    'apps/mobile/public/ocr',
    'apps/mobile/ios',
    'apps/mobile/android',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // TypeScript makes these checks, and ESLint would parse every dependency to repeat them.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Expo's settings for TypeScript files drop the resolver that knows `@/` and package exports.
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [`${SRC}/**/*.{ts,tsx}`],
    ignores: [...TESTS, `${SRC}/services/db/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['expo-sqlite', '@sqlite.org/*'], message: 'Only services/db knows SQL.' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              regex: '^(node:|@?react|@?expo)',
              message: 'The rules import no React, Expo or Node module.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'process', 'fetch', 'crypto'],
        ...['performance', 'setTimeout', 'setInterval'],
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: PASS_IT_IN },
        { object: 'Math', property: 'random', message: PASS_IT_IN },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PASS_IT_IN },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // Only Metro inlines these.
  { ignores: ['apps/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Playwright names a fixture's callback `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
