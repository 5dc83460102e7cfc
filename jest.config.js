const LOGIC_DIRECTORIES = '{domain,data,api,sync,stores}';

// These packages ship ES modules or JSX, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
  'color',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/**/*.test.js', `!<rootDir>/src/${LOGIC_DIRECTORIES}/**`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpNativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves both packages to their sources; the mocks of jestSetup target those.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-gesture-handler)$':
        '<rootDir>/node_modules/$1/src/index.ts',
    },
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/src'],
      testMatch: [`<rootDir>/src/${LOGIC_DIRECTORIES}/**/*.test.js`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
