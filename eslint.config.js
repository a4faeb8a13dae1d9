import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** The folders of features and engines. The rest of core and the server is shared. */
const FEATURES = [
  ...['news', 'events', 'town-info', 'reports', 'defibrillators', 'family', 'officials', 'polls'],
  ...['places', 'notices', 'documents', 'rotas', 'requests', 'canteen', 'procedures', 'numbers', 'ideas'],
];
const APP_FEATURES = readdirSync(new URL('mobile/features', import.meta.url));

const workspaces = (...names) => ({
  regex: `^(@belfry/|(\\.\\./)+)(${names.join('|')})/`,
  message: 'Imports run one way: dev, then mobile or server, then core.',
});
const otherFeatures = (own, names) => ({
  regex: `^(@/features/|@belfry/core/|(\\.\\./)+)(${names.filter((name) => name !== own).join('|')})/`,
  message: "A feature does not reach into another's folder. Move what they share to a shared module.",
});
const otherScreens = (own) => ({
  ...otherFeatures(own, APP_FEATURES),
  regex: `^(@/features/|(\\.\\./)+)(${APP_FEATURES.filter((name) => name !== own).join('|')})/`,
});
const restrict = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const coreLimits = [
  workspaces('dev', 'mobile', 'server'),
  { regex: '^(node:|react|expo|pg$|hono)', message: 'core has no React, Node or I/O.' },
];
const serverLimit = workspaces('dev', 'mobile');
const mobileLimits = [
  workspaces('dev', 'server'),
  {
    regex: '^react$',
    importNames: ['lazy'],
    message: 'It holds a screen back for 300 ms: use components/onDemand.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These parse every imported library, to find what the compiler already does.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Only Metro inlines the environment.
  {
    ignores: ['mobile/**', 'dev/app/**', '!mobile/*.config.*'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['mobile/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|hint|text|placeholder|aria-label)$/] > Literal[value=/[a-z]/i]',
          message: 'Every string exists in English and French: use useStrings.',
        },
        {
          selector: 'Property > Literal[value=/^#[\\da-f]{3,8}$/i]',
          message: 'Colours are tokens in constants/theme.ts.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|TouchableOpacity)$/]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'Every control has a role: use Touchable.',
        },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A bare string outside Text is an error on a phone.',
        },
      ],
    },
  },
  restrict('core/**', ...coreLimits),
  restrict('server/**', serverLimit),
  restrict('mobile/**', ...mobileLimits),
  ...FEATURES.flatMap((name) => [
    restrict(`core/src/${name}/**`, ...coreLimits, otherFeatures(name, FEATURES)),
    restrict(`server/src/${name}/**`, serverLimit, otherFeatures(name, FEATURES)),
  ]),
  ...APP_FEATURES.map((name) =>
    restrict(
      `mobile/features/${name}/**`,
      ...mobileLimits,
      otherFeatures(name, FEATURES),
      otherScreens(name),
    ),
  ),
]);
