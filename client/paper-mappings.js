const paper = require('react-native-paper/lib/mappings.json');

// Paper's own list leaves out its themes, and one unlisted import brings in the whole library.
const theme = (name) => ({ path: 'lib/module/styles/themes', name });

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, MD3LightTheme: theme('MD3LightTheme'), MD3DarkTheme: theme('MD3DarkTheme') },
};
