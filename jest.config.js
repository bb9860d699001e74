// Unit tests sit beside their code. `*.phone.test.js` runs under the iOS and the Android preset;
// tests under test/emulators need the Firebase emulators, which `npm test` starts.

const testPathIgnorePatterns = ['/node_modules/', '/.local/', '/dist/'];

const inNode = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/.local/', '<rootDir>/functions/dist/'],
  transform: {
    '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
};

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'app',
  testMatch: ['**/*.phone.test.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|uuid)',
  ],
  testPathIgnorePatterns,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
});

export default {
  testTimeout: 300_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [...testPathIgnorePatterns, '\\.phone\\.test', '/test/emulators/'],
    },
    onPhone('ios'),
    onPhone('android'),
    { ...inNode, displayName: 'emulators', testMatch: ['<rootDir>/test/emulators/**/*.test.js'] },
  ],
};
