// Two phones of one driver, through the Firestore SDK and the real rules.

import { tombstone } from '@andon/core/records/versions';
import { disableNetwork } from 'firebase/firestore';
import { readProfile, writeProfile } from '../../../app/src/services/logbook/profile';
import { japanTime } from '../../support/records';
import { sampleProfile, sampleRecords } from '../../support/samples';
import { eventually, killAllPhones, syncedPhone } from '../../support/syncedPhone';
import { closeEmulatedServers, openEmulatedServer } from './server';

const OFFLINE = { alter: ({ firestore }) => disableNetwork(firestore) };
const ALL_SENT = { pending: 0, failed: 0 };

let server, samples, a, b;
beforeEach(async () => {
  server = openEmulatedServer();
  samples = sampleRecords(server.userId);
  a = await syncedPhone(server, 'phone-a');
  b = await syncedPhone(server, 'phone-b');
});
afterEach(killAllPhones);
afterAll(closeEmulatedServers);

const becomes = (read, expected) =>
  eventually(async () => expect(await read()).toMatchObject(expected));
const rideOn = (phone) => () => phone.get('rides', 'ride');
const profileOn = (phone) => () => phone.logbook.read(readProfile);
const setProfile = (phone, fields) => phone.logbook.write((writer) => writeProfile(writer, fields));

test('a whole shift offline, the app killed, then online: all reaches the second phone', async () => {
  await a.launch(OFFLINE);
  await setProfile(a, sampleProfile);
  for (const [collection, record] of Object.entries(samples))
    await a.save({ [collection]: [record] });
  await becomes(() => a.status, { problem: 'offline' });
  expect(await a.unsent()).toEqual({ pending: 7, failed: 0 });
  await a.kill();

  await Promise.all([a.launch(), b.launch()]);
  await becomes(a.unsent, ALL_SENT);
  await becomes(profileOn(b), sampleProfile);
  for (const [collection, record] of Object.entries(samples)) {
    await becomes(() => b.get(collection, record.id), record);
  }
});

test('A edits a fare offline at 10:00, B at 11:00, A reconnects last: B wins on both', async () => {
  await server.put('rides', [samples.rides]);
  await Promise.all([a.launch(), b.launch()]);
  for (const phone of [a, b]) await becomes(rideOn(phone), samples.rides);

  await disableNetwork(a.connection.firestore);
  a.now = japanTime('2026-02-01 10:00');
  await a.save({ rides: [{ id: 'ride', fareYen: 1000 }], breaks: [samples.breaks] });
  b.now = japanTime('2026-02-01 11:00');
  await b.save({ rides: [{ id: 'ride', fareYen: 1100 }] });
  await becomes(b.unsent, ALL_SENT);
  await becomes(() => a.status, { problem: 'offline' });

  a.sync.retry();
  await becomes(a.unsent, ALL_SENT);
  for (const phone of [a, b]) await becomes(rideOn(phone), { fareYen: 1100 });
  await becomes(() => b.get('breaks', 'break'), samples.breaks);
  await becomes(() => a.status, { problem: null });
});

test('a profile that cannot be fetched is not taken for a new driver', async () => {
  await server.user.set(sampleProfile);
  await b.launch(OFFLINE);
  await becomes(() => b.status, { problem: 'offline' });
  expect(b.statuses.filter((status) => status.profileKnown)).toEqual([]);

  b.sync.retry();
  await becomes(() => b.status, { profileKnown: true });
  expect(await profileOn(b)()).toEqual(sampleProfile);
});

test('a theme change on a stale phone leaves secret mode on, and the role as it is', async () => {
  await server.user.set({ role: 'tester' });
  await setProfile(a, { secretMode: false, theme: 'light' });
  b.now += 1000;
  await setProfile(b, { secretMode: true });
  await b.launch();
  await becomes(b.unsent, ALL_SENT);

  a.now += 2000;
  await setProfile(a, { theme: 'dark' });
  await a.launch();
  for (const phone of [a, b]) await becomes(profileOn(phone), { secretMode: true, theme: 'dark' });
  await becomes(a.unsent, ALL_SENT);
  expect((await server.user.get()).data()).toMatchObject({ role: 'tester', secretMode: true });
});

test('a phone that reconnects after the account was deleted brings nothing back', async () => {
  await a.launch(OFFLINE);
  await setProfile(a, sampleProfile);
  await a.save({ shifts: [samples.shifts], rides: [samples.rides] });
  await becomes(() => a.status, { problem: 'offline' });
  await server.markDeleted();

  a.sync.retry();
  await becomes(() => a.status, { problem: 'account_deleted' });
  expect(await server.user.listCollections()).toHaveLength(0);
  expect((await server.user.get()).exists).toBe(false);
});

test("without the driver's session records stay pending, and go once it is back", async () => {
  await a.save({ rides: [samples.rides] });
  await a.launch({ signedInAs: 'somebody-else' });
  await becomes(() => a.status, { problem: 'refused', profileKnown: false });
  await a.kill();
  expect(await a.unsent()).toEqual({ pending: 1, failed: 0 });

  await a.launch();
  await becomes(a.unsent, ALL_SENT);
});

test("a newer version's fields outlive this version's edit, deletion and undo", async () => {
  await server.put('rides', [{ ...samples.rides, tipYen: 200 }]);
  await a.launch();
  await becomes(rideOn(a), { tipYen: 200 });

  for (const edit of [{ id: 'ride', fareYen: 950 }, tombstone('ride'), samples.rides]) {
    await a.save({ rides: [edit] });
    await becomes(a.unsent, ALL_SENT);
    expect(await server.recordsOf('rides')).toMatchObject([{ ...edit, tipYen: 200 }]);
  }
  await becomes(rideOn(a), { ...samples.rides, tipYen: 200 });
});

test('malformed documents are set aside and stop nothing', async () => {
  const ride = (id, fields) => ({ ...samples.rides, id, ...fields });
  await server.user.set({ theme: 'sepia', secretMode: true });
  await server.put('rides', [
    ride('nan', { offAt: NaN }),
    { id: 'fragment', fareYen: 900 },
    ride('untimed', { updatedAt: 'never' }),
  ]);
  await a.launch();
  await becomes(() => a.status, {
    profileKnown: true,
    restore: null,
    unreadable: 3,
    problem: null,
  });
  expect(await profileOn(a)()).toMatchObject({ theme: 'system', secretMode: true });
  await a.kill();

  await server.put('rides', [ride('fragment'), samples.rides]);
  await a.launch();
  await becomes(() => a.all('rides'), { length: 2 });
  await becomes(() => a.status, { unreadable: 2 });
});
