// The measurements behind dev/bench/sync.js, made with the app's own sync and logbook.

import { driveShift, launchMetered } from '../../test/emulators/sync/meter.js';
import { closeEmulatedServers, openEmulatedServer } from '../../test/emulators/sync/server.js';
import { sampleProfile, sampleRecords } from '../../test/support/samples.js';
import { syncedPhone } from '../../test/support/syncedPhone.js';

const RESTORE_PATIENCE_MS = 300_000;

function manyRides(count) {
  const ride = { ...sampleRecords('driver').rides, editedAt: 1, deviceId: 'phone' };
  return Array.from({ length: count }, (_, n) => ({ ...ride, id: `ride-${n}` }));
}

async function launchCosts(rides) {
  const server = openEmulatedServer();
  await server.put('rides', manyRides(rides));
  await server.user.set(sampleProfile);
  const phone = await syncedPhone(server, 'phone');
  const first = await launchMetered(phone, RESTORE_PATIENCE_MS).finally(phone.kill);
  const next = await launchMetered(phone).finally(phone.kill);
  return {
    rides,
    'documents read': next.read,
    queries: next.queries,
    'baseline: read without a cursor': first.read,
  };
}

async function shiftCosts(rides) {
  const phone = await syncedPhone(openEmulatedServer(), 'phone');
  const tally = await launchMetered(phone);
  await driveShift(phone, rides).finally(phone.kill);
  const records = await phone.logbook.read((reader) => reader.select(''));
  return { rides, writes: tally.written, 'baseline: records made': records.length };
}

export async function cloudCosts() {
  try {
    return [
      {
        title: 'Sync: a launch with nothing new',
        rows: [await launchCosts(50), await launchCosts(5000)],
      },
      { title: 'Sync: a shift in which every position comes late', rows: [await shiftCosts(30)] },
    ];
  } finally {
    await closeEmulatedServers();
  }
}

async function milliseconds(work) {
  const start = performance.now();
  await work();
  return Number((performance.now() - start).toFixed(1));
}

export async function databaseCosts() {
  const rides = manyRides(50_000);
  const account = { userId: 'driver' };
  const [checked, unchecked] = [
    await syncedPhone(account, 'phone'),
    await syncedPhone(account, 'phone'),
  ];
  const edits = rides.map((after) => ({ after }));
  const row = async (step, work, baseline, baselineWork) => ({
    step,
    ms: await milliseconds(work),
    baseline,
    'baseline ms': await milliseconds(baselineWork),
  });
  return {
    title: 'Sync: 50,000 unsent rides in SQLite',
    rows: [
      await row(
        'validate and save',
        () => checked.save({ rides }),
        'store unchecked',
        () => unchecked.logbook.write((writer) => writer.store('rides', edits, 'pending')),
      ),
      await row('count for the badge', checked.unsent, 'read them', () => checked.all('rides')),
    ],
  };
}
