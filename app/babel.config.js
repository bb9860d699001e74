const { sep } = require('node:path');

const isOwnCode = (file) => file?.startsWith(__dirname + sep) && !file.includes('node_modules');

module.exports = {
  presets: ['babel-preset-expo'],
  // Metro defers only named imports. With this, a default import too runs when it is first used.
  overrides: [
    {
      test: isOwnCode,
      // Only in a release: it breaks Fast Refresh.
      env: {
        production: {
          plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
        },
      },
    },
  ],
  // Paper's plugin keeps the components that the app does not use out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
