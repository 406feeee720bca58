import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', 'app/test/**', '**/*.test.*', '*.config.*'];

/** From the ground up: each imports only those before it, so no two folders can form a cycle. */
const FLOORS = {
  'app/src': ['device', 'api', 'navigation', 'ui', 'common', 'customer', 'butcher', 'shell'],
  'app/src/common': [
    'places',
    'photos',
    'catalog',
    'order',
    'receipts',
    'chat',
    'notifications',
    'sign-in',
    'cards',
    'account',
  ],
  'app/src/customer': ['basket', 'storefront', 'finding', 'checkout', 'orders'],
  'app/src/butcher': [
    'scanning',
    'blocking',
    'shop',
    'catalog',
    'slots',
    'takings',
    'payments',
    'cutting',
    'proposal',
    'taking',
    'scale',
    'order',
    'board',
  ],
  'server/src': [
    'ports',
    'platform',
    'photos',
    'shops',
    'admission',
    'slots',
    'finding',
    'sign-in',
    'shop-settings',
    'approval',
    'catalog',
    'price-lists',
    'payments',
    'receipts',
    'notifications',
    'chat',
    'uploads',
    'orders',
    'order-book',
    'cutting',
    'scale',
    'board',
    'accounts',
    'pages',
  ],
  'server/src/platform': ['time', 'mail', 'db', 'jobs', 'http', 'realtime'],
};

function floorRules([root, floors]) {
  const stray = readdirSync(join(import.meta.dirname, root), { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && !floors.includes(entry.name),
  );
  if (stray) throw new Error(`Give ${root}/${stray.name} its place in FLOORS`);
  return floors.slice(1).map((folder, index) => ({
    target: floors.slice(0, index + 1).map((lower) => `${root}/${lower}`),
    from: `${root}/${folder}`,
  }));
}

const importRules = [
  { target: 'core', from: ['server', 'app'] },
  { target: 'server', from: 'app' },
  { target: 'app/src', from: 'server' },
  { target: ['core', 'server', 'app/src'], from: ['production', 'dev', 'test', 'bench'] },
  { target: 'production', from: ['dev', 'test', 'bench'] },
  { target: 'app/src/butcher', from: 'app/src/customer' },
  ...Object.entries(FLOORS).flatMap(floorRules),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'test-results', '.data']),
  js.configs.recommended,
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importRules }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
      // French sets a no-break space before some of its punctuation.
      'no-irregular-whitespace': ['error', { skipTemplates: true }],
      // The compiler checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-properties': [
        'error',
        ...['selectAll', 'returningAll'].map((property) => ({
          property,
          message: 'Name the columns: a prepared `*` fails once a migration adds one.',
        })),
      ],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      // Some operations take nothing, or give nothing.
      '@typescript-eslint/no-generated-empty-object-type': 'off',
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*'] }] },
  },
  {
    files: ['core/src/**', 'app/src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((missing) => ({ ...missing, message: 'Hermes, the phones’ engine, lacks it.' })),
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: [
      '**/*.web.*',
      'app/src/common/places/leaflet/**',
      'app/src/shell/first-page-*.ts',
      'app/src/customer/storefront/early-wishes.ts',
    ],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'location', 'history', 'navigator', 'localStorage', 'crypto'].map(
          (name) => ({
            name,
            message: 'Phones lack the browser’s. Use it in a `.web` twin.',
          }),
        ),
      ],
    },
  },
  // Its packages are installed only for the comparison.
  { files: ['bench/peer/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: TESTS,
    // Fixtures name what they need by destructuring, even when that is nothing.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
