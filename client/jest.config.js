// Expo's presets leave these untransformed, and they ship only ES modules or source.
const UNCOMPILED = ['@gorhom', '@noble', '@shopify/flash-list'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [compiledAlready, ...neverCompiled] = preset.transformIgnorePatterns;
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // It is slow, and nothing in it differs between the two.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['convergence'],
    globalSetup: '<rootDir>/test/support/start-server.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-modules.js',
      '<rootDir>/test/support/device-modules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/node-network.js'],
    // The configuration is named so that it also covers core and the server's test helpers.
    transform: {
      '\\.[jt]sx?$': [babel, { ...babelOptions, configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [
      compiledAlready.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
      ...neverCompiled,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // There is no XMLHttpRequest here, so axios calls the server as it does in Node.
      '^axios$': require.resolve('axios'),
      // Its "react-native" entry, which Metro takes and Jest does not.
      '^react-native-pdf-renderer$': 'react-native-pdf-renderer/src',
    },
  };
}

const prebuild = {
  displayName: 'prebuild',
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.check.js'],
  transform: {},
};

module.exports = {
  projects: [project('ios'), project('android'), prebuild],
  testTimeout: 120_000,
  maxWorkers: 2,
};
