// What the phone lets the app know of its location, and the ways to ask for more.

import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

export const canTrackInBackground = true;
export const canOpenSettings = true;

export async function readLocationAccess() {
  // First, because iOS reports every app as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === 'undetermined') return 'unasked';
  if (status === 'denied') return 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while_using';
}

export async function askForegroundAccess() {
  await Location.requestForegroundPermissionsAsync();
  return readLocationAccess();
}

export async function askBackgroundAccess() {
  await Location.requestBackgroundPermissionsAsync();
  return readLocationAccess();
}

// iOS lets an app open only its own page of the settings.
export async function openLocationSettings(access) {
  if (access === 'services_off' && Platform.OS === 'android') {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  } else {
    await openSettings();
  }
}
