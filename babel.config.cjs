module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles and evaluates only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
