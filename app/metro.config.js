// Expo's bundler settings, with what the web database and a fast start need. Every bundle is
// made through this file, so a build without Firebase settings stops here.

const { getDefaultConfig } = require('expo/metro-config');

const missing = ['API_KEY', 'PROJECT_ID', 'APP_ID']
  .map((name) => `EXPO_PUBLIC_FIREBASE_${name}`)
  .filter((name) => !process.env[name]);

if (missing.length > 0) {
  console.error(
    `Firebase settings are missing: ${missing.join(', ')}.\n` +
      'Copy app/.env.example to app/.env and fill it in, or run `npm start` to use the emulators.',
  );
  process.exit(1);
}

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
