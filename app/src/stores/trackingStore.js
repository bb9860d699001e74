// Where the car is, how far it has gone, and whether the phone lets the app know.

import { create } from 'zustand';
import { cellOf } from '@andon/core/places/cells';
import { t } from '../i18n';
import { onForeground } from '../services/device/wakeUps';
import * as locationAccess from '../services/tracking/locationAccess';
import { trackerFor } from '../services/tracking/tracker';
import { createAccountStore } from './accountStore';
import { currentLogbook } from './logbookStore';
import { ask } from './promptStore';
import { useShift } from './shiftStore';

// More cells than a car crosses between two rides.
const TRAIL_LENGTH = 200;

export const useTracking = createAccountStore({
  position: null,
  rideId: null,
  travel: null,
  failed: false,
  // { cell, t } for each cell that the car entered lately.
  trail: [],
});

export const useLocationAccess = create(() => ({ access: null }));

export const { canOpenSettings, canTrackInBackground } = locationAccess;

async function updateAccess(readAccess) {
  useLocationAccess.setState({ access: await readAccess() });
  const logbook = currentLogbook();
  if (logbook) trackerFor(logbook).reconcile();
}

export const recheckLocation = () => updateAccess(locationAccess.readLocationAccess);
export const askWhileUsing = () => updateAccess(locationAccess.askForegroundAccess);
export const askAlways = () => updateAccess(locationAccess.askBackgroundAccess);

// Both prompts in turn, with the explanation that the stores require before the second. A driver
// may pass over them in Setup, and a new phone never sees Setup at all.
export async function askIfUnasked() {
  const accessIs = (access) => useLocationAccess.getState().access === access;
  if (!accessIs('unasked')) return;
  await askWhileUsing();
  if (!canTrackInBackground || !accessIs('while_using')) return;
  const question = {
    title: t('location.title'),
    body: t('location.explained'),
    confirmLabel: t('location.askAlways'),
  };
  if (await ask(question)) await askAlways();
}

export const openLocationSettings = () =>
  locationAccess.openLocationSettings(useLocationAccess.getState().access);

function extendTrail(trail, position) {
  const cell = position && cellOf(position);
  if (!cell || cell === trail.at(-1)?.cell) return trail;
  return [...trail.slice(1 - TRAIL_LENGTH), { cell, t: position.t }];
}

const trackedShift = ({ log }) => log && `${log.shift.id} ${log.shift.trackingDeviceId}`;

export function followTracking(logbook) {
  const tracker = trackerFor(logbook);
  const stops = [
    tracker.subscribe(() => {
      const snapshot = tracker.snapshot();
      useTracking.setState(({ trail }) => ({
        ...snapshot,
        trail: extendTrail(trail, snapshot.position),
      }));
    }),
    useShift.subscribe((now, before) => {
      if (trackedShift(now) !== trackedShift(before)) tracker.reconcile();
    }),
    onForeground(recheckLocation),
  ];
  recheckLocation();
  return () => {
    stops.forEach((stop) => stop());
    return tracker.stop();
  };
}
