import { japanTime, shiftLog } from '../../../../test/support/records';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { PRESS_SOURCE, createLogbook } from './logbook';
import { readProfile, writeProfile } from './profile';
import { readActiveLogs, readLatestShift, readLogsBetween, readReportLogs } from './shiftLogs';
import { undoChanges } from './undo';

const night = shiftLog({
  id: 'night',
  depart: '2026-01-31 08:00',
  minutes: 1200,
  rides: [
    { on: 60, off: 80, fareYen: 2000, note: `"'); DROP TABLE records; --` },
    { on: 1050, off: 1070, fareYen: 3000 },
  ],
});

let logbook;
let now;
const readRide = () => logbook.read((reader) => reader.get('rides', 'night-ride-0'));
const editRide = (fields) =>
  logbook.write((writer) => writer.save('rides', [{ id: 'night-ride-0', ...fields }]));

beforeEach(async () => {
  now = japanTime('2026-02-01 05:00');
  const account = { userId: 'driver', deviceId: 'phone', clock: () => now };
  logbook = await createLogbook(openNodeDatabase(), account);
  await logbook.write((writer) => writer.apply({ shifts: [night.shift], rides: night.rides }));
});

test('a ride after midnight is read under the date on which its shift departed', async () => {
  const read = (date) => logbook.read((reader) => readLogsBetween(reader, date, date));
  expect(await read('2026-01-31')).toMatchObject([night]);
  expect(await read('2026-02-01')).toEqual([]);
});

test('live rides stay visible when their shift is deleted', async () => {
  await logbook.write((writer) => writer.remove('shifts', ['night']));
  await logbook.read(async (reader) => {
    const [log] = await readLogsBetween(reader, '2026-01-01', '2026-01-31');
    expect(log.rides).toHaveLength(2);
    expect(await readReportLogs(reader, log.shift.reportId)).toEqual([log]);
    expect(await readLogsBetween(reader, '2026-02-01', '2026-02-28')).toEqual([]);
  });
});

test('finds the active shift and the latest one', async () => {
  const { shift } = shiftLog({ id: 'today', depart: '2026-02-02 08:00' });
  await logbook.write((writer) => writer.save('shifts', [shift]));
  expect(await logbook.read(readActiveLogs)).toMatchObject([{ shift, rides: [] }]);
  expect(await logbook.read(readLatestShift)).toMatchObject(shift);
});

test('a failed transaction leaves nothing behind, and the next one works', async () => {
  const failing = logbook.write(async (writer) => {
    await writer.remove('rides', ['night-ride-0']);
    throw new Error('interrupted');
  });
  await expect(failing).rejects.toThrow('interrupted');
  await editRide({ tollYen: 720 });
  expect(await readRide()).toMatchObject({ fareYen: 2000, tollYen: 720 });
});

test('a press goes ahead of the work that is waiting', async () => {
  const order = [];
  const noting = (name) => async () => void order.push(name);
  const busy = logbook.read(async () => {
    logbook.write(noting('press'), PRESS_SOURCE);
    order.push('under way');
  });
  await Promise.all([busy, logbook.write(noting('sync'), 'sync'), logbook.read(noting('read'))]);
  expect(order).toEqual(['under way', 'press', 'sync', 'read']);
});

test('an edit is newer than the version before it, even when the clock went back', async () => {
  const before = await readRide();
  now -= 3_600_000;
  await editRide({ fareYen: 2100 });
  expect((await readRide()).editedAt).toBe(before.editedAt + 1);
});

test('undo takes back its own fields only, and restores a deleted record whole', async () => {
  const fareEdit = await editRide({ fareYen: 2100 });
  await editRide({ tollYen: 720 });
  const deletion = await logbook.write((writer) => writer.remove('rides', ['night-ride-0']));
  await logbook.write((writer) => undoChanges(writer, deletion.changes));
  await logbook.write((writer) => undoChanges(writer, fareEdit.changes));
  expect(await readRide()).toMatchObject({ ...night.rides[0], tollYen: 720 });
});

test('the profile keeps its defaults for fields that were never saved', async () => {
  await logbook.write((writer) => writeProfile(writer, { secretMode: true }));
  expect(await logbook.read(readProfile)).toMatchObject({ secretMode: true, createdAt: null });
});
