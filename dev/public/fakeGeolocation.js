// Replaces a page's geolocation with `page.deliverFix({ t, lat, lng, accuracyM, speedMps })`.
// The browser tests inject this function's source, so it uses nothing from outside itself.

export function fakeGeolocation(page) {
  const watchers = new Map();
  let lastId = 0;
  Object.assign(page.navigator.geolocation, {
    watchPosition(watcher) {
      watchers.set(++lastId, watcher);
      return lastId;
    },
    clearWatch: (id) => watchers.delete(id),
  });
  page.navigator.permissions.query = async () => ({ state: 'granted' });
  page.isTracking = () => watchers.size > 0;
  page.deliverFix = ({ t, lat, lng, accuracyM, speedMps }) => {
    const coords = { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps };
    watchers.forEach((watcher) => watcher({ timestamp: t, coords }));
  };
}
