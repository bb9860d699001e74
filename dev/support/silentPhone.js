// Stands in for the phone's own modules in the tracking benchmark, which feeds the fixes.

export const Platform = { OS: 'android' };
export const getLocales = () => [{}];
export const Accuracy = {};
export const ActivityType = {};
export const startLocationUpdatesAsync = async () => {};
export const stopLocationUpdatesAsync = async () => {};
export const hasStartedLocationUpdatesAsync = async () => false;
