import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const source = ['{core,server,client}/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'];
const tests = ['{core,server,client}/test/**', 'e2e/**'];

const nodeModules = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: "This code runs on phones and in browsers, which have none of Node's modules.",
};
const workspaces = (...names) => ({
  regex: `^(@crew/(${names.join('|')})(/|$)|(\\.\\./)+(${names.join('|')})/src/)`,
  message: 'The server and the client import core and never each other; core imports neither.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const THROUGH_LIB = 'Screens make no calls of their own. Use a function or query from lib/.';
const ownCalls = [
  { regex: '^(axios|socket\\.io-client)$', message: THROUGH_LIB },
  { regex: '/lib/sync/api$', allowImportNames: ['itemsOf', 'PagedQuery'], message: THROUGH_LIB },
  { regex: '/lib/sync/socket$', importNames: ['askSocket'], message: THROUGH_LIB },
];
const routeDeclarations = {
  regex: '^@crew/core/(events|health|.+[/-]routes)$',
  allowTypeImports: true,
  message: 'This would bring the schemas of every route in it into the app. Name the route to `call`.',
};

const undeclaredQuery = {
  selector: 'ObjectExpression:has(> Property[key.name="queryFn"]) > Property[key.name="queryKey"]',
  message: 'Spread declareQuery(key, declaration) into a query, in place of its queryKey.',
};

/** A feature of the server may import those before it, and no others. */
const FEATURE_ORDER = [
  'notifications',
  'talkback',
  'files',
  'details',
  'calls',
  'schedule',
  'crew',
  'places',
  'schedule-files',
  'shows',
  'venues',
  'tours',
  'party',
  'templates',
  'zones',
  'plots',
  'timesheets',
  'calendar-feed',
  'guests',
  'members',
  'passes',
  'accounts',
  'lists',
];
const features = readdirSync(new URL('server/src/features', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function oneWayImports(feature) {
  // A feature that is not listed may import no other, and no other may import it.
  const allowed = [feature, ...FEATURE_ORDER.slice(0, Math.max(FEATURE_ORDER.indexOf(feature), 0))];
  const others = features.filter((other) => !allowed.includes(other));
  return forbid([`server/src/features/${feature}/**`], workspaces('client'), {
    regex: `^(\\.\\./)+(features/)?(${['index', ...others].join('|')})(/|$)`,
    message: 'A feature imports only those before it in FEATURE_ORDER, in eslint.config.js.',
  });
}

const runtimeZoneRules = [
  'MemberExpression[object.name="Intl"][property.name="DateTimeFormat"]',
  'MemberExpression[property.name=/^toLocale(Date|Time)String$/]',
  'CallExpression[callee.property.name="toLocaleString"][arguments.length=2]',
  'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset)$/]',
  'ImportDeclaration[source.value=/^(date-fns-tz|@date-fns.tz)/]',
].map((selector) => ({
  selector,
  message: "A runtime's time zone rules may be out of date. Use core/src/time, which has the product's.",
}));

const toSorted = {
  property: 'toSorted',
  message: 'Hermes, which runs the phone app, lacks it. Sort a copy.',
};

const unreportedQueryFields = ['isFetching', 'isRefetching', 'fetchStatus', 'dataUpdatedAt'].map(
  (property) => ({
    property,
    message: 'A change to it alone draws nothing. Name it in the query’s notifyOnChangeProps first.',
  }),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'client/{ios,android}/', 'data/', 'test-results/']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // Metro finds assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: source,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{core,server,client}/src/**/*.{ts,tsx}'],
    // These only learn the device's zone, or hand a clock reading to a picker.
    ignores: ['core/src/time/zones.ts', 'client/src/components/TimeField/picker.ts'],
    rules: { 'no-restricted-syntax': ['error', ...runtimeZoneRules, undeclaredQuery] },
  },
  {
    files: ['{core,client}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', toSorted],
    },
  },
  forbid(['core/src/**'], workspaces('server', 'client'), nodeModules),
  forbid(['server/src/**'], workspaces('client')),
  forbid(['server/src/{access,mail,realtime,store}/**'], workspaces('client'), {
    regex: '/features(/|$)',
    message: 'The features stand on this folder, so it imports none of them.',
  }),
  features.map(oneWayImports),
  forbid(['client/src/**'], workspaces('server'), nodeModules, routeDeclarations),
  forbid(
    ['client/src/{app,components}/**'],
    workspaces('server'),
    nodeModules,
    routeDeclarations,
    ...ownCalls,
  ),
  {
    files: ['client/src/{app,components}/**'],
    rules: {
      'no-restricted-properties': ['error', toSorted, ...unreportedQueryFields],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: THROUGH_LIB })),
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // Jest's mock factories cannot import, and Playwright's fixtures must destructure.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
  { files: ['client/test/**/*.js'], languageOptions: { globals: globals.jest } },
);
