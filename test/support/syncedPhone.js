// A phone with the real logbook and sync, for the server in memory or the emulated one.

import { setTimeout as sleep } from 'node:timers/promises';
import { createLogbook } from '../../app/src/services/logbook/logbook';
import { startSync } from '../../app/src/services/sync/sync';
import { countUnsent } from '../../app/src/services/sync/unsent';
import { japanTime } from './records';
import { openNodeDatabase } from './sqlite';

// Tries a check until it passes, and fails with its last error when patience runs out.
// Now and then the emulator garbles a gRPC stream (firebase-tools issue 8654), and the SDK then
// waits up to 90 s before it listens again.
export async function eventually(check, patienceMs = 200_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

const running = new Set();

export const killAllPhones = () => Promise.all([...running].map((phone) => phone.kill()));

export async function syncedPhone(server, deviceId) {
  const database = openNodeDatabase();
  const account = { userId: server.userId, deviceId, clock: () => phone.now };
  const logbook = await createLogbook(database, account);

  const phone = {
    now: japanTime('2026-02-01 09:00'),
    database,
    logbook,
    save: (edits) => logbook.write((writer) => writer.apply(edits)),
    get: (collection, id) => logbook.read((reader) => reader.get(collection, id)),
    all: (collection) => logbook.read((reader) => reader.all(collection)),
    unsent: () => logbook.read(countUnsent),
    get status() {
      return phone.statuses.at(-1);
    },

    // `alter` is given the connection before sync starts, and may return methods of the cloud.
    async launch({ alter, signedInAs } = {}) {
      phone.connection = await server.connect(signedInAs);
      phone.statuses = [];
      const cloud = { ...phone.connection.cloud, ...(await alter?.(phone.connection)) };
      phone.sync = startSync({ logbook, cloud, onStatus: (status) => phone.statuses.push(status) });
      running.add(phone);
    },

    async kill() {
      running.delete(phone);
      phone.sync.stop();
      await phone.connection.close();
    },
  };
  return phone;
}
