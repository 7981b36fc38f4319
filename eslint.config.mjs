import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_DIRECTORY = 'apps/mobile';
const SOURCE_DIRECTORY = `${APP_DIRECTORY}/src`;
const TEST_FILES = '**/*.test.{ts,tsx}';

/** Highest first. A layer imports only from its own entry and those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['domain'],
  ['types', 'constants', 'i18n'],
];

const toSourcePaths = names => names.map(name => `${SOURCE_DIRECTORY}/${name}`);

const layerZones = LAYERS.slice(1).map((names, index) => ({
  target: toSourcePaths(names),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

const adapterZones = [
  {
    target: [...toSourcePaths(LAYERS.flat()), `${APP_DIRECTORY}/App.tsx`],
    from: toSourcePaths(['adapters']),
    message: 'Only index.ts imports adapters; use the injected dependencies.',
  },
  {
    target: `${APP_DIRECTORY}/dev`,
    from: toSourcePaths(['adapters']),
    message: 'The preview passes stand-ins, not native adapters.',
  },
];

const shippedCodeZone = {
  target: [
    SOURCE_DIRECTORY,
    `${APP_DIRECTORY}/App.tsx`,
    `${APP_DIRECTORY}/index.ts`,
  ],
  from: [`${APP_DIRECTORY}/dev`, `${APP_DIRECTORY}/test`],
  message: 'Shipped code must not import from dev/ or test/.',
};

export default defineConfig(
  globalIgnores([
    'build',
    'servers',
    'playwright-report',
    'test-results',
    '**/.expo',
    '**/*.generated.ts',
    `${APP_DIRECTORY}/android`,
    `${APP_DIRECTORY}/ios`,
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc checks these, and each one parses the imported packages again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [`${APP_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: [TEST_FILES],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...adapterZones, shippedCodeZone],
        },
      ],
    },
  },
  {
    files: [TEST_FILES, `${APP_DIRECTORY}/test/**`],
    languageOptions: { globals: { jest: 'readonly' } },
    // jest.mock factories are hoisted above imports, so they must use require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP_DIRECTORY}/scripts/*.js`],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['e2e/**'],
    // Playwright names the callback of a fixture `use`.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    // The one module that gives the lower layers the generated API types.
    files: [`${SOURCE_DIRECTORY}/types/api.types.ts`],
    rules: { 'import/no-restricted-paths': 'off' },
  },
);
