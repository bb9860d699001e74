// Stands in for react-native and expo-location in the tracking benchmark, which feeds the fixes.

export const Platform = { OS: 'android' };
export const Accuracy = {};
export const ActivityType = {};
export const startLocationUpdatesAsync = async () => {};
export const stopLocationUpdatesAsync = async () => {};
export const hasStartedLocationUpdatesAsync = async () => false;
