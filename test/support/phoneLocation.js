// A stand-in for expo-location and expo-task-manager that refuses what their native code refuses.

import { Platform } from 'react-native';

const tasks = new Map();

// `permission` is 'unasked', 'denied', 'whileUsing' or 'always'.
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    permission: 'always',
    precise: true,
    servicesOn: true,
    inFront: true,
    registered: null,
    updating: false,
  });

export const defineTask = (name, task) => tasks.set(name, task);

export const wakeTask = (body) => tasks.get(phone.registered.name)(body);

export async function deliver(locations) {
  if (phone.updating) await wakeTask({ data: { locations }, error: null });
}

export const Accuracy = { Highest: 5 };
export const ActivityType = { AutomotiveNavigation: 2 };

const isIos = () => Platform.OS === 'ios';
const isGranted = () => ['whileUsing', 'always'].includes(phone.permission);

export const hasServicesEnabledAsync = async () => phone.servicesOn;
export const hasStartedLocationUpdatesAsync = async (name) => phone.registered?.name === name;

export async function startLocationUpdatesAsync(name, options) {
  if (!isGranted()) throw new Error('Not authorized to use location services');
  if (isIos() && !phone.servicesOn) throw new Error('Location services are disabled');
  if (!isIos() && (options.foregroundService ? !phone.inFront : phone.permission !== 'always')) {
    throw new Error('Location updates cannot be started');
  }
  // With services off, Android registers the task and silently starts nothing.
  Object.assign(phone, { registered: { name, options }, updating: phone.servicesOn });
}

export async function stopLocationUpdatesAsync(name) {
  if (phone.registered?.name !== name) throw new Error(`Task '${name}' not found`);
  Object.assign(phone, { registered: null, updating: false });
}

export async function getForegroundPermissionsAsync() {
  const refusal = phone.permission === 'unasked' ? 'undetermined' : 'denied';
  const details = isIos()
    ? { ios: { accuracy: phone.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: phone.precise ? 'fine' : 'coarse' } };
  return { status: isGranted() ? 'granted' : refusal, granted: isGranted(), ...details };
}

export const getBackgroundPermissionsAsync = async () => ({
  granted: phone.permission === 'always',
});

export async function requestForegroundPermissionsAsync() {
  if (phone.permission === 'unasked') phone.permission = 'whileUsing';
}

export async function requestBackgroundPermissionsAsync() {
  if (phone.permission === 'whileUsing') phone.permission = 'always';
}
