// The phone's and the browser's twins keep the same promises.

import 'fake-indexeddb/auto';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { Directory, Paths, withEmptyFolders } from '../../../../test/support/phoneFiles';
import { phone, resetPhone } from '../../../../test/support/phoneLocation';
import * as phoneAccess from './locationAccess.native';
import * as webAccess from './locationAccess.web';
import * as phoneFeed from './locationFeed.native';
import * as webFeed from './locationFeed.web';
import * as phoneFiles from './trackFiles.native';
import * as webFiles from './trackFiles.web';

jest.mock('expo-file-system', () => require('../../../../test/support/phoneFiles'));
jest.mock('expo-location', () => require('../../../../test/support/phoneLocation'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

const watches = new Set();

withEmptyFolders();
beforeEach(() => {
  resetPhone();
  const states = { unasked: 'prompt', denied: 'denied', whileUsing: 'granted' };
  global.navigator = {
    permissions: { query: async () => ({ state: states[phone.permission] }) },
    geolocation: {
      watchPosition: (onLocation) => watches.add(onLocation) && onLocation,
      clearWatch: (watch) => watches.delete(watch),
      getCurrentPosition(_, onError) {
        phone.permission = 'whileUsing';
        onError({ message: 'Timeout expired' });
      },
    },
  };
});

describe.each([
  ['a phone', phoneFiles, phoneAccess, phoneFeed, () => Number(phone.updating)],
  ['a browser', webFiles, webAccess, webFeed, () => watches.size],
])('in %s', (_, files, access, feed, countFeeds) => {
  test('tracks are appended in order, and kept apart by account and shift', async () => {
    await files.appendToTrack('ann', 'monday', 'one');
    await files.appendToTrack('ann', 'tuesday', 'two');
    await files.appendToTrack('ann', 'monday', ' more');
    await files.appendToTrack('anna', 'monday', 'hers');
    expect(await files.readTrack('ann', 'monday')).toBe('one more');
    expect(await files.listTrackedShiftIds('ann')).toEqual(['monday', 'tuesday']);
    await files.removeTrack('ann', 'monday');
    expect(await files.listTrackedShiftIds('ann')).toEqual(['tuesday']);
    await files.removeAllTracks('ann');
    expect(await files.listTrackedShiftIds('ann')).toEqual([]);
    expect(await files.readTrack('anna', 'monday')).toBe('hers');
  });

  test('a missing track reads as empty and can be removed', async () => {
    await files.removeTrack('nobody', 'never');
    await files.removeAllTracks('nobody');
    expect(await files.readTrack('nobody', 'never')).toBe('');
  });

  test('access goes from unasked to as much as can be had, or to denied', async () => {
    phone.permission = 'unasked';
    expect(await access.readLocationAccess()).toBe('unasked');
    expect(await access.askForegroundAccess()).toBe('while_using');
    const most = access.canTrackInBackground ? 'always' : 'while_using';
    expect(await access.askBackgroundAccess()).toBe(most);
    phone.permission = 'denied';
    expect(await access.readLocationAccess()).toBe('denied');
  });

  test('the feed can be started twice and stopped twice', async () => {
    await feed.startLocationFeed(() => {});
    await feed.startLocationFeed(() => {});
    expect(countFeeds()).toBe(1);
    await feed.stopLocationFeed();
    await feed.stopLocationFeed();
    expect(countFeeds()).toBe(0);
  });
});

test('the twins of locationAccess export the same names', () => {
  expect(Object.keys(webAccess).sort()).toEqual(Object.keys(phoneAccess).sort());
});

test('a phone tells approximate location and services that are off from a grant', async () => {
  phone.precise = false;
  expect(await phoneAccess.readLocationAccess()).toBe('approximate');
  phone.servicesOn = false;
  expect(await phoneAccess.readLocationAccess()).toBe('services_off');
});

test("Android opens the location switch itself, and iOS the app's settings", async () => {
  await phoneAccess.openLocationSettings('services_off');
  await phoneAccess.openLocationSettings('denied');
  const intents = Platform.select({
    ios: [],
    android: [['android.settings.LOCATION_SOURCE_SETTINGS']],
  });
  expect(startActivityAsync.mock.calls).toEqual(intents);
  expect(openSettings).toHaveBeenCalledTimes(2 - intents.length);
});

test('iOS keeps tracks in its cache, which is not backed up', async () => {
  await phoneFiles.appendToTrack('ann', 'monday', 'one');
  expect(new Directory(Paths.cache).exists).toBe(Platform.OS === 'ios');
});
