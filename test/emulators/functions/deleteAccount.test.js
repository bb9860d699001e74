// Deleting an account removes all of it and nothing else, however often it is interrupted.

import { DAY_MS } from '@andon/core/calendar';
import { collectionFields } from '@andon/core/records/schemas';
import { eraseAccount, finishDeletions } from '../../../functions/src/accounts/deletion.js';
import { deleteAccount, scheduledBuild } from '../../../functions/src/index.js';
import { acceptBatch } from '../../../functions/src/pool/upload.js';
import { poolSample } from '../../support/pool.js';
import { adminAuth, db, newDriver, signedOutPhone } from './project.js';

jest.mock('firebase-functions/logger');

const COLLECTIONS = [...Object.keys(collectionFields), 'addedByALaterVersion'];
const EVERYTHING = ['profile', 'poolKey', ...COLLECTIONS, 'signIn'];

const pathsOf = ({ uid }) => [
  `users/${uid}`,
  `poolKeys/${uid}`,
  ...COLLECTIONS.map((collection) => `users/${uid}/${collection}/record`),
];

async function driverWithRecords() {
  const driver = await newDriver();
  await acceptBatch(db, driver.uid, { samples: [poolSample()] }, Date.now());
  await Promise.all(pathsOf(driver).map((path) => db.doc(path).set({}, { merge: true })));
  return driver;
}

async function remainsOf(driver) {
  const documents = await db.getAll(...pathsOf(driver).map((path) => db.doc(path)));
  const { users } = await adminAuth.getUsers([{ uid: driver.uid }]);
  const present = [...documents.map(({ exists }) => exists), users.length > 0];
  return EVERYTHING.filter((_, n) => present[n]);
}

const isMarked = async ({ uid }) => (await db.doc(`deletedAccounts/${uid}`).get()).exists;

async function interruptedDeletion() {
  const driver = await driverWithRecords();
  jest.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('stopped'));
  await expect(eraseAccount(db, adminAuth, driver.uid, Date.now())).rejects.toThrow('stopped');
  expect(await isMarked(driver)).toBe(true);
  expect(await remainsOf(driver)).toEqual(expect.arrayContaining(['rides', 'signIn']));
  return driver;
}

afterEach(() => jest.restoreAllMocks());

test("removes the caller's records, pooling key and sign-in, and nobody else's", async () => {
  const [leaving, staying] = [await driverWithRecords(), await driverWithRecords()];
  await leaving.call('deleteAccount', { uid: staying.uid });
  expect(await remainsOf(leaving)).toEqual([]);
  expect(await remainsOf(staying)).toEqual(EVERYTHING);
  expect([await isMarked(leaving), await isMarked(staying)]).toEqual([true, false]);
});

test('can be asked again by a phone that missed the answer', async () => {
  const driver = await driverWithRecords();
  await driver.call('deleteAccount');
  await expect(driver.call('deleteAccount')).resolves.toEqual({ data: null });
});

test('refuses a signed-out caller', async () => {
  const request = signedOutPhone().call('deleteAccount');
  await expect(request).rejects.toHaveProperty('code', 'functions/unauthenticated');
});

test('refuses a sign-in that is six minutes old', async () => {
  const driver = await driverWithRecords();
  const { claims } = await driver.auth.currentUser.getIdTokenResult();
  const token = { ...claims, auth_time: claims.auth_time - 6 * 60 };
  const request = deleteAccount.run({ auth: { uid: driver.uid, token } });
  await expect(request).rejects.toHaveProperty('code', 'failed-precondition');
  expect(await remainsOf(driver)).toEqual(EVERYTHING);
  expect(await isMarked(driver)).toBe(false);
});

test('an interrupted deletion can be run again by the driver', async () => {
  const driver = await interruptedDeletion();
  await driver.call('deleteAccount');
  expect(await remainsOf(driver)).toEqual([]);
});

test('an interrupted deletion is finished by the scheduled function', async () => {
  const driver = await interruptedDeletion();
  await scheduledBuild.run({});
  expect(await remainsOf(driver)).toEqual([]);
});

test("the marker outlives the account's last token, and then goes too", async () => {
  const [recent, old] = [await newDriver(), await newDriver()];
  await eraseAccount(db, adminAuth, recent.uid, Date.now() - DAY_MS);
  await eraseAccount(db, adminAuth, old.uid, Date.now() - 8 * DAY_MS);
  await finishDeletions(db, adminAuth, Date.now());
  expect([await isMarked(recent), await isMarked(old)]).toEqual([true, false]);
});
