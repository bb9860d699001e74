// A database left by each released version opens whole. A new migration step needs a new fixture.

import { readFileSync, readdirSync } from 'node:fs';
import { invalidField } from '@andon/core/records/validation';
import { createLogbook } from '../../app/src/services/logbook/logbook';
import { readProfile } from '../../app/src/services/logbook/profile';
import { readActiveLogs, readReportLogs } from '../../app/src/services/logbook/shiftLogs';
import { readProgress } from '../../app/src/services/sync/status';
import { countUnsent } from '../../app/src/services/sync/unsent';
import { openNodeDatabase } from '../support/sqlite';

const FIXTURES = readdirSync('test/fixtures').filter((name) => name.startsWith('database-'));

function open(fixture) {
  const database = openNodeDatabase();
  if (fixture) database.sqlite.exec(readFileSync(`test/fixtures/${fixture}`, 'utf8'));
  return createLogbook(database, { userId: 'driver', deviceId: 'phone' });
}

const query = async (fixture, sql) =>
  (await open(fixture)).read(({ database }) => database.getAllAsync(sql));

test('the current version has a fixture', async () => {
  const [{ user_version: version }] = await query(null, 'PRAGMA user_version');
  expect(FIXTURES).toContain(`database-v${version}.sql`);
});

describe.each(FIXTURES)('%s', (fixture) => {
  test('migrates to the schema of a new database', async () => {
    const schema = 'SELECT sql FROM sqlite_master ORDER BY name';
    expect(await query(fixture, schema)).toEqual(await query(null, schema));
  });

  test('holds only records that this version can save and send', async () => {
    const rows = await query(fixture, 'SELECT collection, body FROM records');
    const faults = rows.map((row) => invalidField(row.collection, JSON.parse(row.body), 'driver'));
    expect(faults).toEqual(Array(26).fill(null));
  });

  test('keeps its reports, its running shift and its place in sync', async () => {
    const logbook = await open(fixture);
    await logbook.read(async (reader) => {
      expect(await readProfile(reader)).toMatchObject({ region: 'tama', secretMode: true });
      expect(await readReportLogs(reader, 'report')).toMatchObject([
        { shift: { note: '洗車' }, rides: [{ fareYen: 3100 }], breaks: [{ place: '国立' }] },
      ]);
      expect(await readActiveLogs(reader)).toMatchObject([{ rides: [{ offAt: null }] }]);
      expect(await countUnsent(reader)).toEqual({ pending: 2, failed: 1 });
      expect(await readProgress(reader)).toMatchObject({ restore: { waiting: [] }, unreadable: 1 });
      expect(await reader.getLocal('sync.cursor.rides')).toMatchObject({ id: 'fragment' });
    });
  });
});
