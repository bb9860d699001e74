import fc from 'fast-check';
import { newBreak, newRide, newShift } from '@andon/core/records/blanks';
import { tombstone } from '@andon/core/records/versions';
import * as presses from '@andon/core/shift/presses';
import { openNodeDatabase } from '../../../../test/support/sqlite';
import { createLogbook } from './logbook';
import { writePress } from './pressWrites';
import { createReader } from './reader';
import { readActiveLogs } from './shiftLogs';

const account = { userId: 'driver', deviceId: 'phone' };

const id = fc.constantFrom('a', 'b', 'c');
const at = fc.integer({ min: 1, max: 4 });
const status = fc.constantFrom('active', 'active', 'closed');
const ownShift = (fields) => newShift({ userId: 'driver', reportId: 'report', ...fields });

const saving = (collection, record) =>
  fc
    .array(fc.oneof({ arbitrary: record, weight: 4 }, id.map(tombstone)), { maxLength: 3 })
    .map((records) => ['save', collection, records]);

const call = fc.oneof(
  saving('shifts', fc.record({ id, departAt: at, status }).map(ownShift)),
  saving('rides', fc.record({ id, shiftId: id, onAt: at }).map(newRide)),
  saving('breaks', fc.record({ id, shiftId: id, startAt: at }).map(newBreak)),
  fc.option(at).map((value) => ['setLocal', 'key', value]),
);

const readBoth = async (reader) => [await readActiveLogs(reader), await reader.getLocal('key')];

test('memory agrees with the database after any writes, whether they commit or fail', () => {
  const transaction = fc.record({ calls: fc.array(call, { maxLength: 3 }), fails: fc.boolean() });
  return fc.assert(
    fc.asyncProperty(fc.array(transaction, { minLength: 12 }), async (transactions) => {
      const database = openNodeDatabase();
      const logbook = await createLogbook(database, account);
      const expectAgreement = async (reader) =>
        expect(await readBoth(reader)).toEqual(await readBoth(createReader(database, account)));

      for (const { calls, fails } of transactions) {
        const written = logbook.write(async (writer) => {
          for (const [method, ...args] of calls) await writer[method](...args);
          await expectAgreement(writer);
          if (fails) throw new Error('interrupted');
        });
        await (fails ? expect(written).rejects.toThrow('interrupted') : written);
        await logbook.read(expectAgreement);
      }
      await logbook.close();
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('the presses of a ride read nothing from SQLite', async () => {
  const database = openNodeDatabase();
  const logbook = await createLogbook(database, account);
  const press = (kind, details) =>
    logbook.write((writer) =>
      writePress(writer, { kind, rule: presses[kind], details: () => details }),
    );
  await press('depart', { newId: () => 'shift' });

  const reads = jest.spyOn(database, 'getFirstAsync');
  await press('passengerOn', { newId: () => 'ride', method: 'stand' });
  await press('passengerOff', { distanceM: 2000, computedFareYen: 900 });
  await press('saveFare', { rideId: 'ride', fare: { fareYen: 950 } });
  expect(reads).not.toHaveBeenCalled();
  expect(await logbook.read((reader) => reader.get('rides', 'ride'))).toMatchObject({
    method: 'stand',
    computedFareYen: 900,
    fareYen: 950,
  });
});
