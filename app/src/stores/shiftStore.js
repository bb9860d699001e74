// The active shift, and today's shifts, as the database has them.

import { useMemo } from 'react';
import { MINUTE_MS, dateOfShift, workingToday } from '@andon/core/calendar';
import { sum } from '@andon/core/lists';
import { dutyState } from '@andon/core/shift/presses';
import { LOG_COLLECTIONS, logRevenueYen, logRideCount, openRide } from '@andon/core/shift/shiftLog';
import { onForeground } from '../services/device/wakeUps';
import { PRESS_SOURCE } from '../services/logbook/logbook';
import { readDashboard } from '../services/logbook/pressWrites';
import { readLatestShift, readLogsBetween } from '../services/logbook/shiftLogs';
import { createAccountStore } from './accountStore';
import { changesAny, mirror, useLogbook } from './logbookStore';

export const useShift = createAccountStore({
  log: null,
  fareSheet: null,
  lastPress: null,
  // Why the last press was not saved, until one is.
  pressFailure: null,
});

export const useDay = createAccountStore({ date: null, latestShift: null, logs: [] });

export const useDutyState = () => useShift((state) => dutyState(state.log));

// The ride under way, or the one that the Fare sheet is open for.
export const rideToPay = ({ log, fareSheet }) =>
  log && (log.rides.find(({ id }) => id === fareSheet?.rideId) ?? openRide(log));

export function useTrackedElsewhere() {
  const deviceId = useLogbook((state) => state.logbook?.deviceId);
  return useShift(({ log }) => log !== null && log.shift.trackingDeviceId !== deviceId);
}

export function useTodayWith(active) {
  const day = useDay();
  return useMemo(() => {
    // A press puts the active log in the store at once, before the day is read again.
    const date = active ? dateOfShift(active.shift) : day.date;
    const logs = day.logs
      .filter(({ shift }) => shift.id !== active?.shift.id && dateOfShift(shift) === date)
      .concat(active ?? []);
    return { date, logs, revenueYen: sum(logs, logRevenueYen), rides: sum(logs, logRideCount) };
  }, [active, day]);
}

export const useToday = () => useTodayWith(useShift((state) => state.log));

async function readDay(reader) {
  const latestShift = await readLatestShift(reader);
  const date = workingToday(latestShift, Date.now());
  return { date, latestShift, logs: await readLogsBetween(reader, date, date) };
}

export const followShift = (logbook) =>
  mirror(logbook, useShift, readDashboard, (changes, source) => source !== PRESS_SOURCE);

export async function followDay(logbook) {
  const refreshDay = await mirror(logbook, useDay, readDay, changesAny(LOG_COLLECTIONS));
  // "Today" also moves on by the clock alone.
  const timer = setInterval(refreshDay, MINUTE_MS);
  const stopWatching = onForeground(refreshDay);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
