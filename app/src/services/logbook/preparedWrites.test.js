import { openNodeDatabase } from '../../../../test/support/sqlite';
import { withPreparedWrites } from './preparedWrites';

test('a write is prepared once, and works again after a full disk', async () => {
  const sqlite = openNodeDatabase();
  const prepare = jest.spyOn(sqlite, 'prepareAsync');
  const database = withPreparedWrites(sqlite);
  const add = (text) => database.runAsync('INSERT INTO notes VALUES (?)', [text]);
  await database.execAsync('CREATE TABLE notes (text); PRAGMA max_page_count = 3');

  await add('first');
  await add('second');
  expect(prepare).toHaveBeenCalledTimes(1);

  await expect(add('x'.repeat(100_000))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await add('third');
  expect(await database.getAllAsync('SELECT text FROM notes')).toEqual(
    ['first', 'second', 'third'].map((text) => ({ text })),
  );
});
