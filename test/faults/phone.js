// A phone that runs the real logbook and sync on SQLite, and can be killed or run out of space
// before any statement.

import { createLogbook } from '../../app/src/services/logbook/logbook';
import { startSync } from '../../app/src/services/sync/sync';
import { openNodeDatabase } from '../support/sqlite';

const NEVER = Infinity;

// Preparing each statement anew would take half of a long run's time.
function openDisk() {
  const disk = openNodeDatabase();
  const prepare = disk.sqlite.prepare.bind(disk.sqlite);
  const prepared = {};
  disk.sqlite.prepare = (sql) => (prepared[sql] ??= prepare(sql));
  return disk;
}

export function createPhone(deviceId, { server, network, clock, sabotage = (writer) => writer }) {
  const line = { online: true, sessionExpired: false, losesNextAck: false };
  const phone = { line, clockSkewMs: 0, logbook: null, launch, halt };
  let disk = openDisk();
  let run = null;

  // A killed app gets no error. It just never takes another step.
  function faultyDatabase(ownRun) {
    const faulty = (method) => async (sql, params) => {
      ownRun.killIn -= 1;
      if (ownRun === run && ownRun.killIn < 0) halt();
      if (ownRun !== run) return new Promise(() => {});
      if ((method === 'runAsync' || sql === 'COMMIT') && (run.diskFullIn -= 1) < 0) {
        run.diskFullIn = NEVER;
        throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
      }
      return disk[method](sql, params);
    };
    const methods = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];
    return Object.fromEntries(methods.map((method) => [method, faulty(method)]));
  }

  function halt() {
    run?.sync.stop();
    run = null;
    phone.logbook = null;
    if (disk.sqlite.inTransaction) disk.sqlite.exec('ROLLBACK');
  }

  const connecting = server.connect();

  async function signIn() {
    const { logbook } = phone;
    const write = (work, source) => logbook.write((writer) => work(sabotage(writer)), source);
    const cloud = network.through((await connecting).cloud, line);
    line.sessionExpired = false;
    run.sync?.stop();
    run.sync = startSync({ logbook: { ...logbook, write }, cloud, onStatus() {} });
  }

  async function launch() {
    if (run) return;
    run = { killIn: NEVER, diskFullIn: NEVER };
    const account = { userId: server.userId, deviceId, clock: () => clock() + phone.clockSkewMs };
    phone.logbook = await createLogbook(faultyDatabase(run), account);
    await signIn();
  }

  return Object.assign(phone, {
    killAfter: (statements) => run && Object.assign(run, { killIn: statements }),
    fillDiskAfter: (writes) => run && Object.assign(run, { diskFullIn: writes }),

    // Ends every fault, with no more help than the app itself gives: a running sync is kept.
    async recover() {
      Object.assign(line, { online: true, losesNextAck: false });
      if (!run) return launch();
      Object.assign(run, { killIn: NEVER, diskFullIn: NEVER });
      return line.sessionExpired ? signIn() : void run.sync.retry();
    },

    // As at sign-out, the database goes only if the server has all of it.
    erase() {
      if (!run) return;
      halt();
      if (disk.sqlite.prepare("SELECT 1 FROM records WHERE syncState != 'synced'").get()) return;
      disk.sqlite.close();
      disk = openDisk();
    },

    async discard() {
      halt();
      disk.sqlite.close();
      await (await connecting).close();
    },
  });
}
