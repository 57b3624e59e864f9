const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper asks for Material's icon font, 591 kB gzipped. Every icon here is Feather.
const MATERIAL_ICONS = new Set([
  '@react-native-vector-icons/material-design-icons',
  '@expo/vector-icons/MaterialCommunityIcons',
  'react-native-vector-icons/MaterialCommunityIcons',
]);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, MATERIAL_ICONS.has(name) ? '@expo/vector-icons/Feather' : name, platform);

// Metro caches a module with these values inlined.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
