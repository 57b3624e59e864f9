const WORKLETS = 'react-native-worklets/plugin';

module.exports = (api) => ({
  // The preset's own copy of the worklets plugin takes no options.
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    './flash-list-fix',
    // A browser has no use for each worklet's source text. Elsewhere the plugin gets no options at all:
    // it appends to them for every file, and they are part of Jest's cache key.
    api.caller((caller) => caller?.platform === 'web') ? [WORKLETS, { omitNativeOnlyData: true }] : WORKLETS,
  ],
  // Rewrites imports from Paper's index, so that a bundle holds only the components in use.
  env: {
    production: {
      plugins: [['react-native-paper/babel', { mappings: require.resolve('./paper-mappings') }]],
    },
  },
});
