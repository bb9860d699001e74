// Sync under faults that the emulator cannot be made to show, against the server in memory.

import { MINUTE_MS } from '@andon/core/calendar';
import { createMemoryServer, serverError } from '../../../../test/faults/memoryServer';
import { shiftLog } from '../../../../test/support/records';
import { sampleRecords } from '../../../../test/support/samples';
import { killAllPhones, syncedPhone } from '../../../../test/support/syncedPhone';
import { readActiveLogs } from '../logbook/shiftLogs';

const { rides: ride, shifts: shift, reports: report } = sampleRecords('driver');
const ALL_SENT = { pending: 0, failed: 0 };
const never = () => new Promise(() => {});
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const manyRides = (count) =>
  Array.from({ length: count }, (_, n) => ({ ...ride, id: `ride-${n}` }));

let server, a, b;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  server = createMemoryServer();
  a = await syncedPhone(server, 'phone-a');
  b = await syncedPhone(server, 'phone-b');
});
afterEach(killAllPhones);

const launch = (phone, alter) => phone.launch({ alter }).then(() => pass());
const save = (phone, edits) => phone.save(edits).then(() => pass());

test('a refused record fails alone, and is sent again at the next launch', async () => {
  await a.save({ rides: manyRides(9) });
  await launch(a, ({ cloud }) => ({
    async send(entries) {
      if (entries.some(({ record }) => record.id === 'ride-4'))
        throw serverError('permission-denied');
      return cloud.send(entries);
    },
  }));
  expect(await a.unsent()).toEqual({ pending: 0, failed: 1 });
  expect(a.status.problem).toBe('refused');
  expect(server.recordsOf('rides')).toHaveLength(8);

  await a.kill();
  await launch(a);
  expect(await a.unsent()).toEqual(ALL_SENT);
  expect(a.status.problem).toBeNull();
});

test('the newest records go first, and what was saved together is not cut in two', async () => {
  await a.save({ shifts: [shift], reports: [report] });
  a.now += 1;
  await a.save({ rides: manyRides(199) });
  const batches = [];
  await launch(a, () => ({ send: async (entries) => batches.push(entries.length) }));
  expect(batches).toEqual([199, 2]);

  a.now += 1;
  await save(a, { rides: manyRides(500) });
  expect(batches).toEqual([199, 2, 200, 200, 100]);
});

test('a write that is never answered shows as offline', async () => {
  await launch(a, () => ({ send: never }));
  await save(a, { rides: [ride] });
  expect(a.status.problem).toBeNull();
  await pass(MINUTE_MS);
  expect(a.status.problem).toBe('offline');
});

test('a page that a full disk refused is not passed over, and comes again by itself', async () => {
  await launch(a);
  await launch(b);
  jest.spyOn(b.database, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await Promise.all(manyRides(2).map((one) => save(a, { rides: [one] })));
  expect(b.status.problem).toBe('storage');

  await pass(MINUTE_MS);
  expect(await b.all('rides')).toHaveLength(2);
  expect(b.status.problem).toBeNull();
});

test('that there was no profile at the last launch proves nothing while offline', async () => {
  await launch(a);
  expect(a.status.profileKnown).toBe(true);
  await a.kill();
  await launch(a, () => ({ watchProfile: () => () => {} }));
  expect(a.status.profileKnown).toBe(false);
});

test('a record that an older version set aside is taken in at launch', async () => {
  const body = JSON.stringify({ ...ride, editedAt: 1, deviceId: 'phone-b' });
  await a.database.runAsync("INSERT INTO unreadable VALUES ('rides', 'ride', ?)", [body]);
  await launch(a);
  expect(await a.all('rides')).toMatchObject([ride]);
  expect(a.status.unreadable).toBe(0);
});

test('once stopped, sync leaves no timer and ignores a late answer', async () => {
  let acknowledge;
  await launch(a, () => ({
    send: () => new Promise((resolve) => (acknowledge = resolve)),
    count: () => Promise.reject(serverError('unavailable')),
  }));
  await save(a, { rides: [ride] });
  await a.kill();
  expect(jest.getTimerCount()).toBe(0);

  const reports = a.statuses.length;
  acknowledge();
  await pass();
  expect(await a.unsent()).toEqual({ pending: 1, failed: 0 });
  expect(a.statuses).toHaveLength(reports);
});

test('two phones that departed offline keep both shifts, the earlier closed and flagged', async () => {
  const earlier = shiftLog({ id: 'earlier', depart: '2026-02-01 07:00', rides: [{ on: 30 }] });
  const later = shiftLog({ id: 'later', depart: '2026-02-01 08:00', rides: [{ on: 30 }] });
  await a.save({ shifts: [earlier.shift], rides: earlier.rides });
  await b.save({ shifts: [later.shift], rides: later.rides });
  await Promise.all([launch(a), launch(b)]);

  const lastPress = earlier.rides[0].onAt;
  for (const phone of [a, b]) {
    expect(await phone.logbook.read(readActiveLogs)).toMatchObject([later]);
    expect(await phone.get('shifts', 'earlier')).toMatchObject({
      returnAt: lastPress,
      needsReview: true,
    });
    expect(await phone.get('rides', 'earlier-ride-0')).toMatchObject({
      offAt: lastPress,
      needsReview: true,
    });
    expect(await phone.unsent()).toEqual(ALL_SENT);
  }
});

test('a passenger stays aboard when the ride arrives before the news that Return was undone', async () => {
  await a.save({ shifts: [shift] });
  await launch(a);
  await launch(b, ({ cloud }) => ({
    watch: (collection, ...rest) =>
      collection === 'shifts' ? () => {} : cloud.watch(collection, ...rest),
  }));
  expect(await b.get('shifts', 'shift')).toMatchObject({ status: 'closed' });

  await save(a, {
    shifts: [{ id: 'shift', status: 'active', returnAt: null }],
    rides: [{ ...ride, offAt: null }],
  });
  for (const phone of [a, b])
    expect(await phone.get('rides', 'ride')).toMatchObject({ offAt: null });
});
