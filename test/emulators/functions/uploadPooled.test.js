// The pool from phone to phone: the real queue, the callable, the build and the packs.

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@andon/core/calendar';
import { cellOf } from '@andon/core/places/cells';
import { MAX_BATCH_SAMPLES } from '@andon/core/pool/samples';
import { createCloudPool } from '../../../app/src/services/firebase/cloudPool';
import { createLogbook } from '../../../app/src/services/logbook/logbook';
import { refreshPool } from '../../../app/src/services/pool/poolCache';
import { notePoolable, sendPooled } from '../../../app/src/services/pool/poolQueue';
import { buildPool } from '../../../functions/src/pool/build.js';
import { poolSample } from '../../support/pool.js';
import { shiftLog } from '../../support/records.js';
import { openNodeDatabase } from '../../support/sqlite.js';
import { db, newDriver, signedOutPhone } from './project.js';

const OKUTAMA = { lat: 35.8094, lng: 139.0968 };

const hasPoolKey = async ({ uid }) => (await db.doc(`poolKeys/${uid}`).get()).exists;

// One ride under a key that every driver shares, and one at an hour of the driver's own.
async function workAShift(driverNumber) {
  const { uid, email, firestore, functions } = await newDriver();
  const logbook = await createLogbook(openNodeDatabase(), { userId: uid, deviceId: randomUUID() });
  const rideAt = (on) => ({ on, off: on + 9, onLat: OKUTAMA.lat, onLng: OKUTAMA.lng });
  const { shift, rides } = shiftLog({
    id: randomUUID(),
    userId: uid,
    depart: '2026-01-30 08:00',
    minutes: 600,
    rides: [10, 70 + driverNumber * 60].map((on) => ({
      ...rideAt(on),
      method: 'stand',
      fareYen: 1500,
    })),
  });
  await logbook.write(async (writer) => {
    await writer.apply({ shifts: [shift], rides });
    for (const ride of rides) await notePoolable(writer, ride.id);
  });
  const cloudPool = createCloudPool(firestore, functions);
  expect(await sendPooled(logbook, cloudPool)).toBe(true);
  const names = [uid, email, logbook.deviceId, shift.id, ...rides.map((ride) => ride.id)];
  return { logbook, cloudPool, names };
}

test('the fifth driver publishes a key, and nothing pooled names a driver or a ride', async () => {
  const phones = [];
  async function entriesAfterBuild(phoneTime) {
    await buildPool(db, Date.now());
    const { entries } = await refreshPool(phones[0].logbook, phones[0].cloudPool, phoneTime);
    return entries.filter((entry) => entry.cell === cellOf(OKUTAMA));
  }

  while (phones.length < 4) phones.push(await workAShift(phones.length));
  expect(await entriesAfterBuild(0)).toEqual([]);
  phones.push(await workAShift(4));
  expect(await entriesAfterBuild(DAY_MS)).toMatchObject([
    { method: 'stand', weekday: 5, hourFrom: 8, hourSpan: 1, rides: 5, fareSumYen: 7500 },
  ]);

  for (const collection of ['poolWaiting', 'poolLedgers', 'pooledCells', 'pooledPacks']) {
    const { docs } = await db.collection(collection).get();
    const stored = JSON.stringify(docs.map((doc) => [doc.id, doc.data()]));
    expect(stored).toContain(cellOf(OKUTAMA));
    for (const name of phones.flatMap((phone) => phone.names)) expect(stored).not.toContain(name);
  }
});

describe('uploadPooled refuses', () => {
  const samples = [poolSample()];
  const withSecond = (fields) => ({ samples: [poolSample(), poolSample(fields)] });

  async function expectRefusal(phone, upload, code) {
    await expect(phone.call('uploadPooled', upload)).rejects.toHaveProperty(
      'code',
      `functions/${code}`,
    );
    expect(await hasPoolKey(phone)).toBe(false);
  }

  test.each([
    ['an extra field in a sample', withSecond({ rideId: 'ride' })],
    ['an extra field beside the samples', { samples, shiftId: 'shift' }],
    ['a missing field', { samples: [{ cell: samples[0].cell }] }],
    ['a cell that is not on the grid', withSecond({ cell: '533935995' })],
    ['hour 24', withSecond({ hourBand: 24 })],
    ['weekday 7', withSecond({ weekday: 7 })],
    ['an unknown weather', withSecond({ weather: 'fog' })],
    ['a ride with no method', withSecond({ method: null })],
    ['a negative fare', withSecond({ fareYen: -1 })],
    ['a fraction of a yen', withSecond({ fareYen: 500.5 })],
    ['a fare over ¥200,000', withSecond({ fareYen: 200_001 })],
    ['a fare as text', withSecond({ fareYen: '500' })],
    ['an empty batch', { samples: [] }],
    ['an oversized batch', { samples: Array(MAX_BATCH_SAMPLES + 1).fill(poolSample()) }],
    ['no data', undefined],
  ])('%s', async (_, upload) => expectRefusal(await newDriver(), upload, 'invalid-argument'));

  test('a signed-out caller', () =>
    expectRefusal(signedOutPhone(), { samples }, 'unauthenticated'));

  test('a deleted account whose token is still good', async () => {
    const driver = await newDriver();
    await driver.call('deleteAccount');
    await expectRefusal(driver, { samples }, 'permission-denied');
  });

  test('a phone that has not heard that secret mode was turned on', async () => {
    const driver = await newDriver();
    await db.doc(`users/${driver.uid}`).set({ secretMode: true });
    await expectRefusal(driver, { samples }, 'failed-precondition');
  });
});

test('a phone gives up a batch that can never be taken, and keeps one that may be', async () => {
  const { uid, firestore, functions } = await newDriver();
  const { upload } = createCloudPool(firestore, functions);
  await expect(upload([poolSample({ hourBand: 24 })])).resolves.toBeUndefined();
  await db.doc(`users/${uid}`).set({ secretMode: true });
  await expect(upload([poolSample()])).rejects.toThrow('Secret mode is on.');
});
