// Every release bundle runs this check. These tests show that it fails when it should.
const { readFileSync } = require('node:fs');
const { transformSync } = require('@babel/core');
const { createFixes } = require('../library-fixes');

const sourceOf = (name) => {
  const path = require.resolve(`@shopify/flash-list/src/recyclerview/${name}`);
  return { path, code: readFileSync(path, 'utf8') };
};

function fixedList(update = (code) => code) {
  const { path, code } = sourceOf('RecyclerView.tsx');
  const fixed = transformSync(update(code), {
    filename: path,
    configFile: false,
    parserOpts: { plugins: ['typescript', 'jsx'] },
    plugins: [require('../flash-list-fix')],
  });
  return [{ path, code: fixed.code }, sourceOf('RecyclerViewManager.ts')];
}

function faultsOf({ platform = 'web', imports = {}, modules = [] }) {
  const { resolveRequest, checkFixes } = createFixes();
  for (const [name, filePath] of Object.entries(imports)) {
    resolveRequest({ originModulePath: '/app/page.tsx', resolveRequest: () => ({ filePath }) }, name, 'web');
  }
  const dependencies = new Map(
    modules.map(({ path, code }) => [path, { path, output: [{ data: { code } }] }]),
  );
  try {
    checkFixes({ dependencies, transformOptions: { platform } });
    return '';
  } catch (error) {
    return error.message;
  }
}

test('a substitution or omission that matched nothing on this platform is named, with its reason', () => {
  const imports = {
    '@shopify/flash-list': '/flash-list/src/index.ts',
    './compile': '/zod/v4/core/compile.js',
  };
  expect(faultsOf({ imports })).not.toMatch(/imports @shopify\/flash-list|compile/);
  expect(faultsOf({ imports })).toMatch(/Nothing imports zod\. .*content security policy/);
  expect(faultsOf({ imports })).toMatch(/No file matches .*AnimatedFlatList.* re-exports/);

  expect(faultsOf({ imports, platform: 'ios' })).toMatch(/imports @shopify\/flash-list[^]*compile/);
  expect(faultsOf({ imports, platform: 'ios' })).not.toMatch(/AnimatedFlatList|datepicker/);
});

test("FlashList's fix holds today, and is missed once anything it names is renamed", () => {
  expect(faultsOf({ modules: fixedList() })).not.toContain('flash-list-fix.js');
  for (const name of ['validateItemSize', 'recyclerViewManager', 'index']) {
    const modules = fixedList((code) => code.replaceAll(new RegExp(`\\b${name}\\b`, 'g'), 'renamed'));
    expect(faultsOf({ modules })).toMatch(/flash-list-fix\.js missed\. .*shrunk/);
  }
});

test('a bundle that holds all of Paper is refused', () => {
  const modules = [{ path: '/node_modules/react-native-paper/lib/module/index.js', code: 'exports.Card' }];
  expect(faultsOf({ modules })).toContain('paper-mappings.js missed');
  expect(faultsOf({})).not.toContain('paper-mappings.js');
});
