// Which Firebase project the app talks to. The values come from the environment at build time.

import Constants from 'expo-constants';

export const project = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

const ports = process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_PORTS?.split(',').map(Number);

// The emulators run on the computer that serves the app.
export const emulators = ports && {
  host: globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0],
  authPort: ports[0],
  firestorePort: ports[1],
  functionsPort: ports[2],
};
