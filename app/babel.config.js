// Paper's plugin keeps the components that the app does not use out of a release bundle.

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (file) => file?.startsWith(__dirname) && !file.includes('node_modules'),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
