const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { createFixes } = require('./library-fixes');

const config = getDefaultConfig(__dirname);

const { resolveRequest, checkFixes } = createFixes();
const serialize = config.serializer.customSerializer;
config.resolver.resolveRequest = resolveRequest;
config.serializer.customSerializer = (entry, preModules, graph, options) => {
  // The development server bundles only a part of the app at a time.
  if (!options.dev) checkFixes(graph);
  return serialize(entry, preModules, graph, options);
};

// In a browser a module runs when it is first used, so a screen does not wait for the code of the others.
// One that must run regardless needs a bare `import`.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// A cached module depends on these too: the values inlined in it, and the files that babel.config.js names.
config.cacheVersion = JSON.stringify([
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  ['./flash-list-fix', './paper-mappings'].map((file) => readFileSync(require.resolve(file), 'utf8')),
]);

module.exports = config;
