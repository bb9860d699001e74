// The whole app with its phone twins, on real SQLite, with Firebase out of reach.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { act, create } from 'react-test-renderer';
import App from './App';
import { closeSession, launch } from './src/stores/sessionStore';
import { useShift } from './src/stores/shiftStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('../test/support/sqlite').openNodeDatabase(),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('./src/stores/cloudLink', () => ({ linkToCloud: () => () => {} }));

let app;
let taps = 0;

const showing = (words) =>
  app.root.findAll((node) => node.type === 'Text' && node.children.includes(words));

async function see(words) {
  for (let tries = 0; showing(words).length === 0 && tries < 200; tries += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 25)));
  }
  expect(showing(words).length).toBeGreaterThan(0);
}

async function tap(words) {
  await see(words);
  let node = showing(words).at(-1);
  while (!node.props.onPress) node = node.parent;
  await act(async () => node.props.onPress({ nativeEvent: {}, timeStamp: 1000 * ++taps }));
}

test('a shift is recorded with location denied, and Back closes a sheet on Android', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await AsyncStorage.setItem('account', JSON.stringify({ userId: 'driver' }));
  await launch();
  app = await act(async () => create(<App />));

  await tap('Start working now');
  await see('Open settings');
  for (const words of [
    'Depart',
    'Passenger on',
    'Taxi stand',
    'Passenger off',
    '9',
    '00',
    'Save',
  ]) {
    await tap(words);
  }
  await see('¥59,100');

  for (const words of ['Passenger on', 'Cruising', 'Passenger off']) await tap(words);
  await see('Skip');
  if (Platform.OS === 'android') await act(async () => backListeners.mock.lastCall[1]());
  else await tap('Skip');
  expect(useShift.getState()).toMatchObject({
    fareSheet: null,
    log: { rides: [{ fareYen: 900, needsReview: false }, { needsReview: true }] },
  });

  await act(closeSession);
  act(() => app.unmount());
}, 240_000);
