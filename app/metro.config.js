// Expo's bundler settings, with what the web database and a fast start need.

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These values are compiled into the bundle. Without them in the cache key, a release could
// keep the Firebase project of an earlier build.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_FIREBASE_')),
);

module.exports = config;
