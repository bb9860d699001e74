// The shift that this phone is tracking: its track in memory and on disk, and the edits that the
// track makes to its records. The tracker calls the asynchronous methods one at a time.

import { MINUTE_MS } from '@andon/core/calendar';
import { followUp, isFollowUpDue } from '@andon/core/track/followUps';
import { beginStint, instantsToMark, rideTravel, shiftDistanceM } from '@andon/core/track/stint';
import { FRESH_MS } from '@andon/core/track/track';
import { toTrackText } from '@andon/core/track/trackFile';
import { readFareTable } from '../logbook/fareTable';
import { readShiftLogs } from '../logbook/shiftLogs';
import { replayTrack } from './replayTrack';
import { appendToTrack, readTrack } from './trackFiles';

export const TRACKING_SOURCE = 'tracking';
const STINT_KEY = 'trackingStint';
const CLOCK_SLACK_MS = MINUTE_MS;

export async function isUploaded(reader, shiftId) {
  const clauses = "WHERE collection = 'shifts' AND id = ? AND syncState = 'synced'";
  return (await reader.select(clauses, shiftId)).length > 0;
}

// Once another phone tracks the shift, coming back to this one is a new stint.
export const endStintOf = (logbook, shiftIds) =>
  logbook.write(async (writer) => {
    const stint = await writer.getLocal(STINT_KEY);
    if (shiftIds.includes(stint?.shiftId)) await writer.setLocal(STINT_KEY, null);
  }, TRACKING_SOURCE);

export async function openTrackedShift(logbook, openingLog) {
  const { userId } = logbook;
  const shiftId = openingLog.shift.id;
  let log = openingLog;
  let stint, track, fareTable, instants;
  let unstored = '';

  const isInStint = (fix) => fix.t > stint.since - FRESH_MS;

  async function load() {
    const text = (await readTrack(userId, shiftId)) + unstored;
    const stored = await logbook.read((reader) => reader.getLocal(STINT_KEY));
    // iOS may clear the file. The distances already saved then stand, as after a takeover.
    stint = stored?.shiftId === shiftId && text ? stored : beginStint(log, Date.now());
    track = await replayTrack(text, isInStint, instantsToMark(stint, log));
  }

  // Reads the records inside the transaction, so that no press can come in between.
  async function updateRecords() {
    const { result } = await logbook.write(async (writer) => {
      const readLog = async () => (await readShiftLogs(writer, [shiftId]))[0];
      fareTable = await readFareTable(writer);
      if (!(await writer.get('shifts', shiftId))) return { log, stint };
      const pressed = await readLog();
      const isShiftUploaded = await isUploaded(writer, shiftId);
      const next = followUp({ log: pressed, stint, track, fareTable, isShiftUploaded });
      await writer.apply(next.edits);
      await writer.setLocal(STINT_KEY, next.stint);
      return { log: writer.changes.length > 0 ? await readLog() : pressed, stint: next.stint };
    }, TRACKING_SOURCE);
    ({ log, stint } = result);
    instants = instantsToMark(stint, log);
  }

  await load();

  return {
    shiftId,

    // Takes in a press or an edit.
    async follow(newLog) {
      log = newLog;
      instants = instantsToMark(stint, log);
      // A forgotten Return is dated hours back.
      if ((log.shift.returnAt ?? Infinity) < track.heldFrom()) await load();
      await updateRecords();
    },

    async add(batch) {
      const latest = Date.now() + CLOCK_SLACK_MS;
      const fixes = track.add(batch.filter((fix) => isInStint(fix) && fix.t <= latest));
      unstored += toTrackText(fixes);
      if (!unstored) return;
      try {
        const isLongOverdue = fixes.some((fix) => fix.t < track.heldFrom());
        if (isLongOverdue) await load();
        if (isLongOverdue || isFollowUpDue({ log, stint, track, fareTable })) await updateRecords();
        track.trim(instants);
      } finally {
        // What a full disk refuses goes out with the next batch.
        await appendToTrack(userId, shiftId, unstored);
        unstored = '';
      }
    },

    travelOf: (ride) => rideTravel(stint, track, ride),
    position: () => track.newest(),
    distanceAt: (instant) => shiftDistanceM(stint, track, { ...log.shift, returnAt: instant }),
  };
}
