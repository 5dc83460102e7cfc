// These layers import no React Native, so their tests run once, in plain Node.
const LOGIC_DIRECTORIES = ['domain', 'data', 'api', 'sync', 'stores'].map(
  (name) => `<rootDir>/src/${name}/`,
);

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
    testPathIgnorePatterns: LOGIC_DIRECTORIES,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpNativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves these to their sources; the mocks of jestSetup target those.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
      '^(@gorhom/bottom-sheet|react-native-gesture-handler)$':
        '<rootDir>/node_modules/$1/src/index.ts',
    },
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    { displayName: 'logic', roots: LOGIC_DIRECTORIES },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
