// Paper's plugin keeps the components that the app does not use out of a release bundle.

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
