import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A server feature may import from its own layer's earlier entries and from every layer above it in this list. */
const SERVER_FEATURES = [
  ['platform', 'backup'],
  ['accounts'],
  [
    'companies',
    'members',
    'invitations',
    'departments',
    'projects',
    'delegations',
    'bank-accounts',
    'readers',
    'files',
  ],
  ['chart', 'standards', 'policy', 'rates', 'flows'],
  ['documents', 'ledger', 'shares', 'flights'],
  ['lines', 'chat', 'budgets'],
  ['travel-requests', 'advances', 'claims'],
  ['payments', 'direct-payments'],
  ['workflow', 'stand-ins', 'pay-runs', 'cashier'],
  ['review', 'journal', 'administration', 'profile', 'audit', 'home', 'reports', 'crm', 'notifications', 'verify'],
  ['cli'],
].flat();

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const TOOLING = { group: ['**/dev/**', '**/e2e/**', '**/bench/**'], message: 'The product never imports its tooling.' };
const APP = { group: ['@defray/mobile', '**/apps/mobile/**'], message: 'Share code through @defray/core.' };
const SERVER = { group: ['@defray/server', '**/apps/server/**'], message: 'Share code through @defray/core.' };

const HOLDS_TEXT = '/^(Text|NativeText|Banner|Note|Slot|[a-z].*)$/';
const IN_VIEW = `JSXElement:not([openingElement.name.name=${HOLDS_TEXT}])`;
const TEXT = ':matches(Literal[value=/./], TemplateLiteral, CallExpression[callee.name="t"])';
const BROWSER_ONLY = ['localStorage', 'sessionStorage', 'navigator', 'location', 'document', 'crypto', 'confirm'];

/** What works in a browser, where the app is tested, and fails on a phone. */
const NOT_ON_PHONES = Object.entries({
  'A phone draws text only inside <Text>.': [
    `${IN_VIEW} > JSXText[value=/\\S/]`,
    `${IN_VIEW} > JSXExpressionContainer > ${TEXT}`,
    `${IN_VIEW} > JSXExpressionContainer > :matches(LogicalExpression, ConditionalExpression) > ${TEXT}`,
  ],
  'A length of 0 would be drawn as text. Compare it.': [
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > [operator="&&"]:matches([left.property.name="length"], [left.expression.property.name="length"])',
  ],
  'Hermes lacks this.': [
    'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
    'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange|fromAsync)$/]',
  ],
}).flatMap(([message, selectors]) => selectors.map((selector) => ({ selector, message })));

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', '**/uniwind-types.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['apps/mobile/src/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['{apps/mobile,packages/core}/src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-syntax': ['error', ...NOT_ON_PHONES],
      'no-restricted-globals': ['error', ...BROWSER_ONLY],
    },
  },
  { files: ['apps/mobile/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  forbid('packages/core/src/**', APP, SERVER, { group: ['node:*'], message: 'Core is pure: it runs on phones too.' }),
  forbid('apps/mobile/src/**', SERVER),
  forbid('apps/server/src/**', APP),
  SERVER_FEATURES.slice(0, -1).map((feature, index) =>
    forbid(`apps/server/src/${feature}/**`, APP, {
      regex: `^(\\.\\./)+(${SERVER_FEATURES.slice(index + 1).join('|')})/`,
      message: 'A feature imports only from earlier layers.',
    }),
  ),
);
