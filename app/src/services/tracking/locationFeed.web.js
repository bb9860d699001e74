// Location updates in a browser, which gives them only while the page is in front.

let watchId = null;

export async function stopLocationFeed() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

export async function startLocationFeed(onLocations) {
  // A watch that was once refused stays dead, so each start makes a new one.
  await stopLocationFeed();
  watchId = navigator.geolocation.watchPosition(
    (location) => onLocations([location]),
    // A lost signal mends itself, and a refusal shows through readLocationAccess.
    () => {},
    { enableHighAccuracy: true },
  );
}
