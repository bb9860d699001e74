// What each button on the dashboard does. The screen changes only once the press is on disk,
// and nothing here waits for GPS or the network.

import { estimateFare } from '@andon/core/fare/fare';
import * as rules from '@andon/core/shift/presses';
import { lastPressAt, openRide } from '@andon/core/shift/shiftLog';
import { waitCellOf } from '@andon/core/shift/waitCell';
import { isDispatched } from '@andon/core/vocabulary';
import { feelFailure, feelSaved } from '../services/device/haptics';
import { newId } from '../services/ids';
import { PRESS_SOURCE } from '../services/logbook/logbook';
import { undoLastPress, writePress } from '../services/logbook/pressWrites';
import { notePoolable } from '../services/pool/poolQueue';
import { trackerFor } from '../services/tracking/tracker';
import { weatherAt } from './alertStore';
import { currentLogbook, describeFailedSave } from './logbookStore';
import { fareTableOf, useSettings } from './profileStore';
import { useShift } from './shiftStore';
import { askIfUnasked, useTracking } from './trackingStore';

const tracker = () => trackerFor(currentLogbook());

// Resolves to whether the press was saved.
async function commit(work) {
  try {
    const { result: dashboard } = await currentLogbook().write(work, PRESS_SOURCE);
    if (!dashboard) return false;
    useShift.setState({ ...dashboard, pressFailure: null });
    feelSaved();
    return true;
  } catch (error) {
    useShift.setState({ pressFailure: describeFailedSave(error) });
    feelFailure();
    return false;
  }
}

function pressOf(kind, more) {
  const position = tracker().freshPosition(Date.now());
  const details = (log) => ({ newId, position, ...more?.(log) });
  return (writer) => writePress(writer, { kind, rule: rules[kind], details });
}

const press = (kind, more) => commit(pressOf(kind, more));

export async function depart() {
  const { driverName, carNumber } = useSettings.getState().profile;
  await press('depart', () => ({ driverName, carNumber }));
  await askIfUnasked();
}

export function passengerOn(method) {
  const now = Date.now();
  const { trail } = useTracking.getState();
  const board = pressOf('passengerOn', (log) => ({
    method,
    weather: weatherAt(now),
    waitCell: log && isDispatched(method) ? waitCellOf(trail, lastPressAt(log), now) : null,
  }));
  return commit(async (writer) => {
    const dashboard = await board(writer);
    if (dashboard && !useSettings.getState().profile.secretMode) {
      await notePoolable(writer, openRide(dashboard.log).id);
    }
    return dashboard;
  });
}

export const passengerOff = () =>
  press('passengerOff', (log) => {
    const ride = log && openRide(log);
    if (!ride) return {};
    const travel = tracker().travelOf(ride);
    const computedFareYen = estimateFare(fareTableOf(useSettings.getState()), travel, ride.onAt);
    return { travel, distanceM: travel.distanceM, computedFareYen };
  });

export const saveFare = (rideId, fare) => press('saveFare', () => ({ rideId, fare }));
export const skipFare = () => useShift.getState().fareSheet && press('skipFare');
export const startBreak = () => press('startBreak');
export const endBreak = () => press('endBreak');
export const undoPress = () => commit(undoLastPress);

export async function takeOver() {
  await press('takeOver');
  await askIfUnasked();
}

export const returnToDepot = () =>
  press('returnToDepot', (log) => {
    const { position, shiftDistanceM } = tracker().snapshot();
    return { position, distanceM: Math.max(shiftDistanceM, log?.shift.distanceM) };
  });

// The phone went on being tracked after the real Return, so only the travel until then counts.
// A phone that did not track the shift has none, and keeps the saved distance.
export const lateReturn = (returnAt) =>
  press('lateReturn', (log) => ({
    returnAt,
    distanceM: tracker().shiftDistanceAt(returnAt) || log?.shift.distanceM,
  }));
