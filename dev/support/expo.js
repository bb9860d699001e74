// Runs Expo for the app, and serves what it exports.

import { createServer } from 'node:http';
import { execa } from 'execa';
import sirv from 'sirv';
import { inRoot } from './paths.js';

const portOf = (address) => address.split(':')[1];

// The app's Firebase settings for the emulators whose environment is given.
export const settingsFor = (env) => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: env.GCLOUD_PROJECT,
  EXPO_PUBLIC_FIREBASE_EMULATOR_PORTS: [
    env.FIREBASE_AUTH_EMULATOR_HOST,
    env.FIRESTORE_EMULATOR_HOST,
    env.FUNCTIONS_EMULATOR_HOST,
  ]
    .map(portOf)
    .join(),
});

// Offline, because nothing here needs Expo's servers or an Expo account.
export const expo = (args, { env, ...options }) =>
  execa('expo', args, {
    cwd: inRoot('app'),
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

// A release build with exactly these settings, whatever app/.env says.
export const exportApp = (folder, settings, args = ['--platform', 'web'], options) =>
  expo(['export', '--output-dir', folder, ...args], {
    env: { EXPO_NO_DOTENV: '1', ...settings },
    ...options,
  });

// A plain static server, with no fallback page and no special headers.
export async function serve(folder) {
  const server = createServer(sirv(folder, { etag: true }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}
