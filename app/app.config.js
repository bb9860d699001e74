// The native configuration.

const { version } = require('./package.json');
const { APP_NAME, APP_SUBTITLE, BRAND_BLUE } = require('./src/branding');
const permissionTexts = {
  en: require('./src/i18n/en/permissions.json'),
  ja: require('./src/i18n/ja/permissions.json'),
};

const APP_ID = 'app.andon.logbook';

const localised = (language) => ({
  ios: {
    CFBundleDisplayName: APP_NAME[language],
    NSLocationWhenInUseUsageDescription: permissionTexts[language].whileUsing,
    NSLocationAlwaysAndWhenInUseUsageDescription: permissionTexts[language].always,
  },
  android: { app_name: APP_NAME[language] },
});

const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: APP_NAME.en,
  description: APP_SUBTITLE.en,
  slug: 'andon',
  scheme: 'andon',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: localised('en'), ja: localised('ja') },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // Keeps tracks and records out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_BLUE,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-mono.png',
    },
    // expo-task-manager persists its jobs, and crashes on the first background fix without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_BLUE },
  extra: { hasGoogleMapsKey: Boolean(mapsKey) },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.whileUsing,
        locationAlwaysAndWhenInUsePermission: permissionTexts.en.always,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};
