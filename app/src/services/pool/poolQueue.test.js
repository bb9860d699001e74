// Which rides reach the pool, and that each reaches it once.

import { TOKYO_TOWER } from '../../../../test/support/pool';
import { shiftLog } from '../../../../test/support/records';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from '../logbook/logbook';
import { writeProfile } from '../logbook/profile';
import { dropPoolQueue, notePoolable, sendPooled } from './poolQueue';

let logbook;
let upload;

beforeEach(async () => {
  logbook = await createLogbook(openNodeDatabase(), { userId: 'driver', deviceId: 'phone' });
  upload = jest.fn().mockResolvedValue();
});

const RIDE = { on: 10, off: 20, onLat: TOKYO_TOWER.lat, onLng: TOKYO_TOWER.lng, method: 'stand' };

// Each ride is its fare, or its fields. The shift stays active.
const drive = (id, rides) =>
  logbook.write(async (writer) => {
    const fields = rides.map((ride) => ({ ...RIDE, ...(ride.fareYen ? ride : { fareYen: ride }) }));
    const log = shiftLog({ id, depart: '2026-01-30 08:00', rides: fields });
    await writer.apply({ shifts: [log.shift], rides: log.rides });
    for (const ride of log.rides) if (!ride.secret) await notePoolable(writer, ride.id);
  });

const edit = (edits) => logbook.write((writer) => writer.apply(edits));
const pressReturn = (id) => edit({ shifts: [{ id, status: 'closed' }] });
const setSecretMode = (secretMode) =>
  logbook.write((writer) => writeProfile(writer, { secretMode }));
const send = () => sendPooled(logbook, { upload });

const faresOf = ([samples]) => samples.map((sample) => sample.fareYen);
const sentFares = () => upload.mock.calls.map((call) => faresOf(call).sort((a, b) => a - b));

test('a shift is sent after Return, as one batch of six-field samples', async () => {
  await drive('a', [900]);
  await send();
  expect(upload).not.toHaveBeenCalled();

  await edit({ rides: [{ id: 'a-ride-0', fareYen: 950 }] });
  await pressReturn('a');
  expect(await Promise.all([send(), send()])).toEqual([true, true]);
  const { cell } = TOKYO_TOWER;
  expect(upload.mock.calls).toEqual([
    [[{ cell, hourBand: 8, weekday: 5, weather: null, method: 'stand', fareYen: 950 }]],
  ]);
});

test('deleted, flagged, unplaced and secretly recorded rides stay out', async () => {
  await drive('a', [
    100,
    { fareYen: 200, needsReview: true },
    { fareYen: 300, onLat: null, onLng: null },
    { fareYen: 400, secret: true },
    500,
  ]);
  await edit({ rides: [{ id: 'a-ride-0', deleted: true }] });
  await pressReturn('a');
  await send();
  expect(sentFares()).toEqual([[500]]);
});

test('a shift with nothing to pool makes no call', async () => {
  await drive('a', [{ fareYen: 200, needsReview: true }]);
  await pressReturn('a');
  await send();
  expect(upload).not.toHaveBeenCalled();
});

test('a batch is shuffled once, and resent unchanged until it is acknowledged', async () => {
  const fares = Array.from({ length: 30 }, (_, n) => 500 + n * 100);
  await drive(
    'a',
    fares.map((fareYen) => ({ fareYen, id: `ride-${10_000 + fareYen}` })),
  );
  await pressReturn('a');
  upload.mockRejectedValueOnce(new Error('offline'));
  expect(await send()).toBe(false);

  await edit({ rides: [{ id: 'ride-10500', fareYen: 9999 }] });
  await send();
  await send();
  expect(sentFares()).toEqual([fares, fares]);
  expect(upload.mock.calls[1]).toEqual(upload.mock.calls[0]);
  expect(faresOf(upload.mock.calls[0])).not.toEqual(fares);
});

test('shifts worked offline go as one batch each, and the one under way waits', async () => {
  await drive('a', [100, 200]);
  await pressReturn('a');
  await drive('b', [300]);
  await pressReturn('b');
  await drive('c', [400]);
  await send();
  expect(sentFares()).toEqual([[100, 200], [300]]);

  await pressReturn('c');
  await send();
  expect(sentFares().slice(2)).toEqual([[400]]);
});

test('after Return is undone and pressed again, only the new rides are sent', async () => {
  await drive('a', [100]);
  await pressReturn('a');
  await send();
  await drive('a', [{ id: 'one-more', fareYen: 200 }]);
  await pressReturn('a');
  await send();
  expect(sentFares()).toEqual([[100], [200]]);
});

test.each([
  ['is on when the queue is sent', () => setSecretMode(true).then(send)],
  ['was turned on for a moment', () => logbook.write(dropPoolQueue)],
])('nothing that was queued is ever sent if secret mode %s', async (_, turnOn) => {
  await drive('sealed', [100]);
  await pressReturn('sealed');
  upload.mockRejectedValueOnce(new Error('offline'));
  await send();
  await drive('noted', [200]);
  upload.mockClear();

  await turnOn();
  await setSecretMode(false);
  await pressReturn('noted');
  await send();
  expect(upload).not.toHaveBeenCalled();
});

test('secret mode stops the queue between two batches', async () => {
  for (const id of ['a', 'b']) await drive(id, [100]).then(() => pressReturn(id));
  upload.mockImplementation(() => setSecretMode(true));
  await send();
  expect(upload).toHaveBeenCalledTimes(1);
});
