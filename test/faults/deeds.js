// What a driver does, through the app's own rules. Each takes a writer, a number that picks among
// the choices, and a source of ids.

import { canMerge, canSplit, groupIntoReports } from '@andon/core/report/regroup';
import * as presses from '@andon/core/shift/presses';
import { finishedRides, openBreak } from '@andon/core/shift/shiftLog';
import { METHODS, THEMES } from '@andon/core/vocabulary';
import {
  readDashboard,
  undoLastPress,
  writePress,
} from '../../app/src/services/logbook/pressWrites';
import { writeProfile } from '../../app/src/services/logbook/profile';
import {
  removeShift,
  writeCut,
  writeMerge,
  writeSplit,
} from '../../app/src/services/logbook/reportWrites';
import { readLogsBetween } from '../../app/src/services/logbook/shiftLogs';

export const readAllLogs = (reader) => readLogsBetween(reader, '2025-01-01', '2027-12-31');

const oneOf = (items, pick) => items[pick % items.length];

async function withOne(writer, pick, choicesIn, change) {
  const choice = oneOf(choicesIn(await readAllLogs(writer)), pick);
  if (choice) await change(choice);
}

const rides = (logs) => logs.flatMap(finishedRides);
const closedShifts = (logs) =>
  logs.map((log) => log.shift).filter(({ status }) => status === 'closed');
const idOf = ([log]) => log.shift.reportId;
const splittable = (logs) => groupIntoReports(logs).filter(canSplit).map(idOf);
const mergeable = (logs) =>
  groupIntoReports(logs).flatMap((later, n, reports) =>
    n > 0 && canMerge(reports[n - 1], later) ? [[reports[n - 1], later].map(idOf)] : [],
  );

function buttonsOn({ log, fareSheet }, deviceId) {
  if (!log) return ['depart'];
  if (log.shift.trackingDeviceId !== deviceId) return ['takeOver'];
  if (presses.dutyState(log) === 'occupied') return ['passengerOff'];
  if (fareSheet) return ['saveFare', 'saveFare', 'passengerOn'];
  return [
    'passengerOn',
    'passengerOn',
    'returnToDepot',
    'returnToDepot',
    openBreak(log) ? 'endBreak' : 'startBreak',
  ];
}

export const DEEDS = {
  async press(writer, pick, newId) {
    const dashboard = await readDashboard(writer);
    const kind = oneOf(buttonsOn(dashboard, writer.deviceId), pick);
    const details = () => ({
      newId,
      position: { lat: 35.6 + pick / 10_000, lng: 139.7 },
      method: oneOf(METHODS, pick),
      distanceM: pick * 10,
      computedFareYen: 500 + pick * 10,
      rideId: dashboard.fareSheet?.rideId,
      fare: { fareYen: 600 + pick * 10, payment: 'cash' },
    });
    await writePress(writer, { kind, rule: presses[kind], details });
  },
  undo: undoLastPress,
  editFare: (writer, pick) =>
    withOne(writer, pick, rides, ({ id }) => writer.save('rides', [{ id, fareYen: pick * 10 }])),
  deleteRide: (writer, pick) =>
    withOne(writer, pick, rides, ({ id }) => writer.remove('rides', [id])),
  deleteShift: (writer, pick) =>
    withOne(writer, pick, closedShifts, ({ id }) => removeShift(writer, id)),
  merge: (writer, pick) => withOne(writer, pick, mergeable, (ids) => writeMerge(writer, ...ids)),
  split: (writer, pick, newId) =>
    withOne(writer, pick, splittable, (id) => writeSplit(writer, id, newId)),
  cut: (writer, pick, newId) =>
    withOne(writer, pick, closedShifts, ({ id }) => writeCut(writer, id, newId)),
  changeSetting: (writer, pick) =>
    writeProfile(
      writer,
      pick % 2 ? { theme: oneOf(THEMES, pick) } : { secretMode: pick % 4 === 0 },
    ),
};
