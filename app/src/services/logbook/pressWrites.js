// Saves a press. The state is read inside the transaction, so a second tap finds it changed.
// The open Fare sheet and the last press are saved with it, and so outlive a kill.

import { lastPressAt, openRide, recordsOf } from '@andon/core/shift/shiftLog';
import { readActiveLogs } from './shiftLogs';
import { undoChanges } from './undo';

const KEY = 'dashboard';
const NOTHING = { fareSheet: null, lastPress: null };

const readActiveLog = async (reader) => (await readActiveLogs(reader)).at(-1) ?? null;

// A press can be undone only while no other phone or correction has moved the shift on.
const outlineOf = (log) =>
  log && [log.shift.id, log.shift.trackingDeviceId, log.rides.length, lastPressAt(log)].join();

// { log, fareSheet, lastPress }: all that the shift screens need from the database.
export async function readDashboard(reader) {
  const log = await readActiveLog(reader);
  const { outline, ...saved } = (await reader.getLocal(KEY)) ?? {};
  return { log, ...(outline === outlineOf(log) ? saved : NOTHING) };
}

async function saveDashboard(writer, { fareSheet, lastPress }) {
  const log = await readActiveLog(writer);
  await writer.setLocal(KEY, { fareSheet, lastPress, outline: outlineOf(log) });
  return { log, fareSheet, lastPress };
}

// `rule` is one of core/shift/presses, and `details(log)` gives what it needs beyond the time
// and the account. Resolves to the new dashboard, or null when the press did not apply.
export async function writePress(writer, { kind, rule, details }) {
  const { log, ...before } = await readDashboard(writer);
  const { now, userId, deviceId } = writer;
  const press = { now, userId, deviceId, ...details(log) };
  const edits = rule(log, press);
  if (!edits) return null;
  // A press changes only this log's records, or makes new ones, so none need be looked up.
  const stored = recordsOf(log ? [log] : []);
  for (const [collection, records] of Object.entries(edits)) {
    await writer.saveOver(stored[collection] ?? [], collection, records);
  }

  const opensFareSheet = kind === 'passengerOff';
  return saveDashboard(writer, {
    fareSheet: opensFareSheet ? { rideId: openRide(log).id, travel: press.travel } : null,
    // Undoing what closed the Fare sheet opens it again, with its own undo.
    lastPress: { kind, at: now, changes: writer.changes, before: before.fareSheet ? before : null },
  });
}

export async function undoLastPress(writer) {
  const { lastPress } = await readDashboard(writer);
  if (!lastPress) return null;
  await undoChanges(writer, lastPress.changes);
  return saveDashboard(writer, lastPress.before ?? NOTHING);
}
