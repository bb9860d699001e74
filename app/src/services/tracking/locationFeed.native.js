// Location updates on a phone. They arrive through the background task, even with the app in
// front, so this twin needs no callback.

import { SECOND_MS } from '@andon/core/calendar';
import { SAMPLE_MS } from '@andon/core/track/fixes';
import * as Location from 'expo-location';
import { t } from '../../i18n';

export const LOCATION_TASK = 'andon-shift-track';

export const startLocationFeed = () =>
  Location.startLocationUpdatesAsync(LOCATION_TASK, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: SAMPLE_MS,
    distanceInterval: 0,
    // Behind another app, fixes come in batches: short enough for a press to find a fresh one.
    deferredUpdatesInterval: 9 * SECOND_MS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('tracking.noticeTitle'),
      notificationBody: t('tracking.noticeBody'),
    },
  });

export async function stopLocationFeed() {
  // Stopping what is not started throws.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  }
}
