import fc from 'fast-check';
import { sampleRecords } from '../../../../test/support/samples';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from './logbook';

const { rides: ride } = sampleRecords('driver');
const account = { userId: 'driver', deviceId: 'phone' };

let database;
let logbook;

async function readAfresh(key) {
  const reopened = await createLogbook(database, account);
  return reopened.read(async (reader) => [await reader.all('rides'), await reader.getLocal(key)]);
}

beforeEach(async () => {
  database = openNodeDatabase();
  logbook = await createLogbook(database, account);
});

test.each([
  ['only writes', () => {}],
  ['reads between its writes', (writer) => writer.all('rides')],
])('when the disk fills at its last row, work that %s leaves nothing', async (_, between) => {
  const write = (text) =>
    logbook.write(async (writer) => {
      await writer.saveOver([], 'rides', [ride]);
      await between(writer);
      await writer.setLocal('key', text);
    });
  await database.execAsync('PRAGMA max_page_count = 20');

  await expect(write('x'.repeat(200_000))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await readAfresh('key')).toEqual([[], null]);
  await write('short');
  expect(await readAfresh('key')).toMatchObject([[{ id: ride.id }], 'short']);
  expect(database.sqlite.inTransaction).toBe(false);
});

test('queries that run side by side both see the rows written before them', async () => {
  const { result } = await logbook.write(async (writer) => {
    await writer.saveOver([], 'rides', [ride]);
    return Promise.all([writer.all('rides'), writer.getMany('rides', [ride.id])]);
  });
  expect(result).toMatchObject([[{ id: ride.id }], [{ id: ride.id }]]);
});

test('any local value comes back as it was last written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.json({ stringUnit: 'binary' }), { minLength: 1 }),
      async (texts) => {
        await logbook.write(async (writer) => {
          for (const text of texts) await writer.setLocal('key', JSON.parse(text));
        });
        expect(await readAfresh('key')).toEqual([[], JSON.parse(texts.at(-1))]);
      },
    ),
    { seed: 1, numRuns: 100, examples: [[['"null"']], [['1', 'null']], [['"\\u0000\\ud800"']]] },
  ));
