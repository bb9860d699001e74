import { sampleRecords } from '../../../../test/support/samples';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from './logbook';
import { readActiveLogs } from './shiftLogs';

const { rides: ride, shifts: shift } = sampleRecords('driver');

let logbook;
const save = (collection, ...records) =>
  logbook.write((writer) => writer.save(collection, records));
const readRides = () => logbook.read((reader) => reader.all('rides'));

beforeEach(async () => {
  logbook = await createLogbook(openNodeDatabase(), { userId: 'driver', deviceId: 'phone' });
  await save('rides', ride);
});

test.each([
  ['fareYen', 'rides', { id: 'ride', fareYen: 200_001 }],
  ['distanceM', 'rides', { id: 'ride', distanceM: NaN }],
  ['weather', 'rides', { id: 'ride', weather: undefined }],
  ['deleted', 'rides', { id: 'ride', deleted: false }],
  ['userId', 'shifts', { ...shift, userId: 'another-driver' }],
  ['value', 'profile', { id: 'theme', value: 'sepia' }],
  ['id', 'profile', { id: 'role', value: 'admin' }],
  ['id', 'trackPoints', { id: 'point', deleted: true }],
])('refuses a bad %s in %s', async (field, collection, record) => {
  await expect(save(collection, record)).rejects.toThrow(`invalid ${field}`);
  expect(await readRides()).toMatchObject([ride]);
});

test('part of a record that is missing or deleted is not stored', async () => {
  await logbook.write((writer) => writer.remove('rides', ['ride']));
  for (const id of ['ride', 'unknown']) {
    await expect(save('rides', { id, fareYen: 900 })).rejects.toThrow('Cannot save');
  }
  expect(await readRides()).toEqual([]);
});

test('two edits of one record in one save both count', async () => {
  await save('rides', { id: 'ride', fareYen: 900 }, { id: 'ride', tollYen: 10 });
  expect(await readRides()).toMatchObject([{ fareYen: 900, tollYen: 10 }]);
});

test("a newer version's field on a ride is not taken for a shift's", async () => {
  await save('rides', { id: 'ride', status: 'active' });
  expect(await logbook.read(readActiveLogs)).toEqual([]);
});
