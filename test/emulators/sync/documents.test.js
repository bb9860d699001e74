// The documents of each released version restore whole, and the newest are what the app writes.

import { readFileSync, readdirSync } from 'node:fs';
import { readProfile, writeProfile } from '../../../app/src/services/logbook/profile';
import { eventually, killAllPhones, syncedPhone } from '../../support/syncedPhone';
import { closeEmulatedServers, openEmulatedServer } from './server';

const FIXTURES = readdirSync('test/fixtures').filter((name) => name.startsWith('documents-'));

let server, phone;
beforeEach(async () => {
  server = openEmulatedServer();
  phone = await syncedPhone(server, 'phone');
});
afterEach(killAllPhones);
afterAll(closeEmulatedServers);

function readFixture(fixture) {
  const text = readFileSync(`test/fixtures/${fixture}`, 'utf8');
  const asOwn = (field, value) => (field === 'userId' ? server.userId : value);
  const { 'users/driver': user, ...others } = JSON.parse(text, asOwn);
  const { versions, ...profile } = user;
  const records = Object.entries(others).map(([path, record]) => [path.split('/')[2], record]);
  return { user, profile, records };
}

test.each(FIXTURES)('%s restores whole', async (fixture) => {
  const { user, profile, records } = readFixture(fixture);
  await server.user.set(user);
  for (const [collection, record] of records) await server.put(collection, [record]);

  await phone.launch();
  await eventually(() =>
    expect(phone.status).toEqual({
      profileKnown: true,
      restore: null,
      unreadable: 0,
      problem: null,
    }),
  );
  await phone.logbook.read(async (reader) => {
    expect(await readProfile(reader)).toMatchObject(profile);
    for (const [collection, record] of records) {
      expect(await reader.stored(collection, [record.id])).toEqual([record]);
    }
  });
});

test('the app writes the documents of the newest fixture', async () => {
  const { user, profile, records } = readFixture(FIXTURES.at(-1));
  await phone.logbook.write((writer) => writeProfile(writer, profile));
  for (const [collection, record] of records) await phone.save({ [collection]: [record] });

  await phone.launch();
  await eventually(async () => expect(await phone.unsent()).toEqual({ pending: 0, failed: 0 }));
  expect((await server.user.get()).data()).toEqual({ ...user, updatedAt: expect.anything() });
  for (const [collection, record] of records) {
    expect(await server.recordsOf(collection)).toContainEqual(record);
  }
});
