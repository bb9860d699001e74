// The native configuration as Expo resolves it, with every plugin applied.

import { spawnSync } from 'node:child_process';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

const expo = (args, settings) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: `${__dirname}/../app`,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
    encoding: 'utf8',
  });

let config;
beforeAll(() => {
  config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], SETTINGS).stdout);
});

test('Android asks only for what tracking, sync and haptics need, and allows no backup', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for location, explains it in both languages, and tracks in the background', () => {
  const { infoPlist } = config._internal.modResults.ios;
  const usages = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usages.sort()).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  for (const usage of usages) {
    expect(config.locales.en.ios[usage]).toBe(infoPlist[usage]);
    expect(config.locales.ja.ios[usage]).toContain('位置情報');
  }
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('a release build without Firebase settings stops with a clear message', () => {
  const { status, stderr } = expo(['export', '--platform', 'web']);
  expect(status).not.toBe(0);
  expect(stderr).toContain('Firebase settings are missing: EXPO_PUBLIC_FIREBASE_API_KEY');
});
