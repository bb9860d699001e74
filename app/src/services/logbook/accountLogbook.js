// Opens the signed-in account's own database. The screens and the background task share one
// connection, and neither waits for Firebase Auth to learn whose it is.

import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { readPreference, savePreference } from '../devicePreferences';
import { newId } from '../ids';
import { createLogbook } from './logbook';
import { withPreparedWrites } from './preparedWrites';

// A commit is one flush to disk, and survives a power cut. A browser has no shared memory, so it
// allows the write-ahead log only under an exclusive lock. Each launch reads that log through, so
// it is kept short.
const DURABLE_AND_QUICK = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 200`;

const databaseName = (userId) => `logbook-${userId}.db`;
const opened = new Map();

// { userId, email }, or null when nobody is signed in.
export const readStoredAccount = () => readPreference('account');
export const storeAccount = (account) => savePreference('account', account);

async function readDeviceId() {
  const stored = await readPreference('deviceId');
  if (stored) return stored;
  const deviceId = newId();
  await savePreference('deviceId', deviceId);
  return deviceId;
}

async function open(userId) {
  try {
    const database = withPreparedWrites(await openDatabaseAsync(databaseName(userId)));
    await database.execAsync(DURABLE_AND_QUICK);
    return await createLogbook(database, { userId, deviceId: await readDeviceId() });
  } catch (error) {
    opened.delete(userId);
    throw error;
  }
}

export async function openStoredLogbook() {
  const account = await readStoredAccount();
  if (!account) return null;
  if (!opened.has(account.userId)) opened.set(account.userId, open(account.userId));
  return opened.get(account.userId);
}

export async function closeLogbook(logbook) {
  opened.delete(logbook.userId);
  await logbook.close();
}

export async function eraseLogbook(userId) {
  // A phone refuses to delete a database that it does not have, so make sure that it has one.
  await (await openDatabaseAsync(databaseName(userId))).closeAsync();
  await deleteDatabaseAsync(databaseName(userId));
}
