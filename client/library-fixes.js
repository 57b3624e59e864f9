// What the bundles change in the libraries. An update can make any of these miss without a sign,
// so `checkFixes` fails a release bundle in which one found nothing to change.
const { dirname, join } = require('node:path');

const CONFIGURED_ZOD = require.resolve('./src/lib/helpers/zod.ts');
const DATEPICKER_STYLES = 'react-datepicker.css';

/** Each import of `name` gets `use` instead. */
const SUBSTITUTIONS = [
  {
    name: 'zod',
    use: CONFIGURED_ZOD,
    from: (importer) => importer !== CONFIGURED_ZOD && !importer.includes('node_modules'),
    why: "zod must be told not to try eval, which the page's content security policy forbids.",
  },
  ...[
    '@react-native-vector-icons/material-design-icons',
    '@expo/vector-icons/MaterialCommunityIcons',
    'react-native-vector-icons/MaterialCommunityIcons',
  ].map((name) => ({
    name,
    use: '@expo/vector-icons/Feather',
    why: "Paper asks for Material's icon font, 591 kB gzipped. Every icon here is Feather.",
  })),
  {
    name: 'axios',
    use: 'axios/dist/browser/axios.cjs',
    why: 'The bundle that its README names is smaller than its seventy separate modules.',
  },
  {
    name: '@shopify/flash-list',
    use: '@shopify/flash-list/src',
    why: 'Its compiled form requires all of react-native-web.',
  },
  {
    name: `react-datepicker/dist/${DATEPICKER_STYLES}`,
    use: join(dirname(require.resolve('react-datepicker')), DATEPICKER_STYLES),
    only: 'web',
    why: 'Its `exports` name this folder in a form that Metro warns about.',
  },
];

const UNUSED = 'Metro keeps all that an index re-exports. The unused parts are 100 kB gzipped together.';

/** Each file whose path matches is left out of a release. */
const OMISSIONS = [
  ...[
    'locales/index',
    'core/compile',
    'core/serialize',
    'classic/deserialize',
    'classic/from-json-schema',
  ].map((file) => ({ path: new RegExp(`/zod/v4/${file}\\.c?js$`), why: UNUSED })),
  { path: /\/react-native-web\/.*\/AnimatedFlatList\.js$/, only: 'web', why: UNUSED },
  { path: /\/react-native-web\/.*\/AnimatedSectionList\.js$/, only: 'web', why: UNUSED },
  ...[
    /\/react-native-reanimated\/.*\/(defaultAnimations|defaultTransitions|screenTransition)\/index\.js$/,
    /\/react-native-gesture-handler\/.*\/components\/(Pressable\/index|DrawerLayout|Swipeable)\.js$/,
    /\/bottom-sheet\/.*\/BottomSheetSectionList\.js$/,
    // Every long list here is a FlashList.
    /\/react-native-web\/.*\/vendor\/react-native\/VirtualizedList\/index\.js$/,
  ].map((path) => ({ path, only: 'web', why: UNUSED })),
  {
    path: /\/react-native-paper\/.*\/themes\/v2\/(Light|Dark)Theme\.\w+$/,
    only: 'web',
    why: 'Paper works out the colours of its Material 2 themes at the start, and the app has Material 3.',
  },
  {
    path: /\/react-native-screens\/(lib\/\w+|src)\/index\.\w+$/,
    only: 'web',
    why: 'The drawer runs all of it at the start, only to learn that it is switched off in a browser.',
  },
  {
    path: /\/react-native-gesture-handler\/.*\/web_hammer\//,
    only: 'web',
    why: 'Its legacy implementation, with Hammer.js, runs only if an app opts in.',
  },
  {
    path: /\/react-native-reanimated\/scripts\/validate-worklets-version\.js$/,
    only: 'web',
    why: 'It runs only in development, and brings in semver.',
  },
];

// `list.tryGetLayout(index)` as the condition for `list.getLayout(index)`, under whatever names the minifier chose.
const GUARDED_LAYOUT = /([\w$]+)\.tryGetLayout\(([\w$]+)\)\)[^(/]*[^\w$]\1\.getLayout\(\2\)/;

/** Babel does not run for a file that Metro has cached, so its fixes are judged by the code they left. */
const BABEL_FIXES = [
  {
    file: 'flash-list-fix.js',
    holds: (codeOf) =>
      GUARDED_LAYOUT.test(codeOf(/\/flash-list\/src\/recyclerview\/RecyclerView\.tsx$/)) &&
      codeOf(/\/flash-list\/src\/recyclerview\/RecyclerViewManager\.ts$/).includes('tryGetLayout'),
    why: 'On the web a row reports its size late, and FlashList throws if the list has shrunk past it.',
  },
  {
    file: 'paper-mappings.js',
    holds: (codeOf) => codeOf(/\/react-native-paper\/(lib\/\w+|src)\/index\.\w+$/) === '',
    why: 'One import from Paper that it does not list brings in the whole library.',
  },
];

const withSlashes = (path) => path.replaceAll('\\', '/');

/** A resolver for Metro, and the check of what it has done. */
function createFixes() {
  const matched = new Map([...SUBSTITUTIONS, ...OMISSIONS].map((fix) => [fix, new Set()]));

  function resolveRequest(context, name, platform) {
    const substitution = SUBSTITUTIONS.find(
      (fix) => fix.name === name && (fix.from?.(context.originModulePath) ?? true),
    );
    const resolved = context.resolveRequest(context, substitution?.use ?? name, platform);
    const file = withSlashes(resolved.filePath ?? '');
    const omission = context.dev
      ? undefined
      : OMISSIONS.find(({ path, only = platform }) => only === platform && path.test(file));
    for (const fix of [substitution, omission]) matched.get(fix)?.add(platform);
    return omission ? { type: 'empty' } : resolved;
  }

  /** Takes the graph of a whole app. */
  function checkFixes({ dependencies, transformOptions: { platform } }) {
    const modules = [...dependencies.values()];
    const codeOf = (pattern) =>
      modules.find(({ path }) => pattern.test(withSlashes(path)))?.output[0].data.code ?? '';
    const missed = (fix) => (fix.only ?? platform) === platform && !matched.get(fix).has(platform);
    const faults = [
      ...SUBSTITUTIONS.filter(missed).map(({ name, why }) => `- Nothing imports ${name}. ${why}`),
      ...OMISSIONS.filter(missed).map(({ path, why }) => `- No file matches ${path}. ${why}`),
      ...BABEL_FIXES.filter(({ holds }) => !holds(codeOf)).map(({ file, why }) => `- ${file} missed. ${why}`),
    ];
    if (faults.length === 0) return;
    throw new Error(
      [
        `These fixes in client/library-fixes.js no longer match the ${platform} bundle.`,
        'Bring each up to date, or remove it if its reason has gone.',
        ...faults,
      ].join('\n'),
    );
  }

  return { resolveRequest, checkFixes };
}

module.exports = { createFixes };
