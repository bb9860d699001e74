// Keeps location updates running exactly while this phone tracks a shift, and answers the presses
// from memory. It follows the database, not a store, because it also runs with no screen mounted.

import { openRide } from '@andon/core/shift/shiftLog';
import { fixFrom } from '@andon/core/track/fixes';
import { FRESH_MS } from '@andon/core/track/track';
import pLimit from 'p-limit';
import { readActiveLogs, readShiftLogs } from '../logbook/shiftLogs';
import { startLocationFeed, stopLocationFeed } from './locationFeed';
import { TRACKING_SOURCE, endStintOf, openTrackedShift } from './trackedShift';

function createTracker(logbook) {
  const enqueue = pLimit(1);
  const listeners = new Set();
  const failedSteps = new Set();
  const inbox = [];
  // The log is known at once; `tracked` follows when its track file has been read.
  let log = null;
  let tracked = null;
  let followedLog = null;
  let isLogStale = true;
  let stopped = false;

  async function attempt(step) {
    try {
      await step();
      failedSteps.delete(step);
    } catch {
      failedSteps.add(step);
    }
  }

  // A step that fails shows in the snapshot until it next succeeds, and the others still run.
  const run = (...steps) =>
    enqueue(async () => {
      for (const step of steps) await attempt(step);
      for (const listener of listeners) queueMicrotask(listener);
    });

  async function readLog() {
    if (!isLogStale && !failedSteps.has(readLog)) return;
    isLogStale = false;
    const logs = stopped ? [] : await logbook.read(readActiveLogs);
    log = logs.findLast(({ shift }) => shift.trackingDeviceId === logbook.deviceId) ?? null;
    const elsewhere = logs.filter((other) => other !== log).map(({ shift }) => shift.id);
    if (elsewhere.length > 0) await endStintOf(logbook, elsewhere);
  }

  const startFeed = () => log && startLocationFeed(receive);
  const stopIdleFeed = () => !log && !failedSteps.has(readLog) && stopLocationFeed();

  // A Return pressed on this phone may have come before the track was ready, or be dated back.
  async function leaveEndedShift() {
    if (!tracked || tracked.shiftId === log?.shift.id) return;
    const ended = tracked;
    tracked = null;
    const [last] = await logbook.read((reader) => readShiftLogs(reader, [ended.shiftId]));
    if (last?.shift.returnAt && last.shift.deviceId === logbook.deviceId) await ended.follow(last);
  }

  async function followLog() {
    if (!log || log === followedLog) return;
    tracked ??= await openTrackedShift(logbook, log);
    await tracked.follow(log);
    followedLog = log;
  }

  async function takeFixes() {
    // Return may have been pressed while the steps before this one ran.
    if (isLogStale) return;
    const fixes = inbox.splice(0);
    await tracked?.add(fixes);
  }

  const catchUp = [stopIdleFeed, leaveEndedShift, followLog, takeFixes];

  function receive(locations) {
    for (const location of locations) inbox.push(fixFrom(location));
    // Android refuses a start from the background even when the updates are running.
    if (locations.length > 0) failedSteps.delete(startFeed);
    return run(readLog, ...catchUp);
  }

  const concernsTracking = ({ before, after }) =>
    [before, after].some(
      (record) => record?.status === 'active' || (log && record?.shiftId === log.shift.id),
    );

  logbook.subscribe((changes, source) => {
    if (source === TRACKING_SOURCE || !changes.some(concernsTracking)) return;
    isLogStale = true;
    run(readLog, ...catchUp);
  });

  const travelOf = (ride) => tracked?.travelOf(ride) ?? { distanceM: ride.distanceM };
  const shiftDistanceAt = (instant) => tracked?.distanceAt(instant) ?? log?.shift.distanceM ?? 0;

  return {
    receive,
    travelOf,
    shiftDistanceAt,

    reconcile() {
      stopped = false;
      isLogStale = true;
      return run(readLog, startFeed, ...catchUp);
    },

    stop() {
      stopped = true;
      isLogStale = true;
      return run(readLog, ...catchUp);
    },

    snapshot() {
      const ride = log && openRide(log);
      return {
        position: tracked?.position() ?? null,
        shiftDistanceM: shiftDistanceAt(Infinity),
        rideId: ride?.id ?? null,
        travel: ride && travelOf(ride),
        failed: failedSteps.size > 0,
      };
    },

    freshPosition(now) {
      const position = tracked?.position();
      return position && now - position.t < FRESH_MS ? position : null;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const trackers = new WeakMap();

export function trackerFor(logbook) {
  if (!trackers.has(logbook)) trackers.set(logbook, createTracker(logbook));
  return trackers.get(logbook);
}
