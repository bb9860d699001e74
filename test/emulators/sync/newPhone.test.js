// Restoring a logbook of several pages, and what sync costs in reads and writes.

import { DAY_MS } from '@andon/core/calendar';
import { readActiveLogs } from '../../../app/src/services/logbook/shiftLogs';
import { sampleProfile, sampleRecords } from '../../support/samples';
import { eventually, killAllPhones, syncedPhone } from '../../support/syncedPhone';
import { driveShift, launchMetered } from './meter';
import { closeEmulatedServers, openEmulatedServer } from './server';

let server, phone;
beforeEach(async () => {
  server = openEmulatedServer();
  phone = await syncedPhone(server, 'new-phone');
});
afterEach(killAllPhones);
afterAll(closeEmulatedServers);

test('a new driver is known to be new, with nothing to restore', async () => {
  await phone.launch();
  await eventually(() => expect(phone.status.profileKnown).toBe(true));
  expect(phone.statuses.filter((status) => status.restore || status.problem)).toEqual([]);
});

test('a restore brings the running shift first, and goes on where it was interrupted', async () => {
  const { shifts: shift, rides: ride, fareTables: fareTable } = sampleRecords(server.userId);
  const running = {
    id: 'running',
    status: 'active',
    departAt: shift.departAt + DAY_MS,
    returnAt: null,
  };
  await server.user.set(sampleProfile);
  await server.put('fareTables', [fareTable]);
  await server.put('shifts', [shift, { ...shift, ...running }]);
  await server.put(
    'rides',
    Array.from({ length: 699 }, (_, n) => ({ ...ride, id: `ride-${n}` })),
  );
  await server.put('rides', [{ ...ride, id: 'aboard', shiftId: 'running', offAt: null }]);

  const firstPagesOnly = ({ cloud }) => ({
    watch: (collection, cursor, ...to) =>
      cursor ? () => {} : cloud.watch(collection, cursor, ...to),
  });
  await phone.launch({ alter: firstPagesOnly });
  await eventually(() =>
    expect(phone.status).toMatchObject({ profileKnown: true, restore: { done: 303, total: 703 } }),
  );
  expect(await phone.logbook.read(readActiveLogs)).toMatchObject([
    { shift: running, rides: [{ id: 'aboard' }] },
  ]);
  await phone.kill();

  expect(await launchMetered(phone)).toMatchObject({ read: 400 + 1, written: 0 });
  expect(await phone.all('rides')).toHaveLength(700);
  await phone.kill();

  // With nothing new, a launch reads the profile and one empty page of each collection.
  expect(await launchMetered(phone)).toEqual({ queries: 7, read: 1, written: 0 });
});

test('a shift of 30 rides takes at most 160 writes', async () => {
  const tally = await launchMetered(phone);
  await driveShift(phone, 30);
  expect(await server.recordsOf('rides')).toHaveLength(30);
  expect(tally.written).toBeLessThanOrEqual(160);
});
