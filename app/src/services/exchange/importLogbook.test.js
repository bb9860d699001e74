import { plusDays } from '@andon/core/calendar';
import { sum } from '@andon/core/lists';
import { newReportFor } from '@andon/core/records/blanks';
import { mergeReports } from '@andon/core/report/regroup';
import { rideRevenueYen } from '@andon/core/shift/shiftLog';
import fc from 'fast-check';
import Papa from 'papaparse';
import { contentsOf, logbookWith } from '../../../../test/support/logbookContents';
import { japanTime, shiftLog } from '../../../../test/support/records';
import { shiftJis } from '../../../../test/support/spreadsheets';
import { exportLogbook } from './exportLogbook';
import { ImportError, commitImport, previewImport } from './importLogbook';

const DAYS = '日付,売上,回数\n2026/1/5,70000,27\n2026/1/7,60000,24\n';
const RIDES = '日付,乗車,降車,運賃\n2026/1/5,9:00,9:20,3000\n2026/1/5,23:50,0:10,2000\n';

const recordsOf = (...logs) => ({
  shifts: logs.map((log) => log.shift),
  reports: logs.map((log) => newReportFor(log.shift)),
  rides: logs.flatMap((log) => log.rides),
  breaks: logs.flatMap((log) => log.breaks),
});
const worked = (id, depart) =>
  shiftLog({
    id,
    depart,
    minutes: 1200,
    rides: [
      { on: 60, off: 80, fareYen: 1000 },
      { on: 120, off: 140, fareYen: 2000 },
    ],
  });
const importInto = async (logbook, file) =>
  commitImport(logbook, await previewImport(logbook, Buffer.from(file)));
const edit = (logbook, edits) => logbook.write((writer) => writer.apply(edits));
const deleted = (...ids) => ids.map((id) => ({ id, deleted: true }));
const exportOf = (logbook) => exportLogbook(logbook, { language: 'ja' });

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(japanTime('2026-04-01 12:00')));

describe("a driver's own file", () => {
  test('the preview says what would be added, and adds nothing', async () => {
    const logbook = await logbookWith({});
    const fractions = [];
    const preview = await previewImport(logbook, Buffer.from(DAYS), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(preview).toMatchObject({ shape: 'days', days: 2, rides: 51, revenueYen: 130000 });
    expect(preview).toMatchObject({
      fromDate: '2026-01-05',
      toDate: '2026-01-07',
      alreadyThere: 0,
    });
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect((await contentsOf(logbook)).shifts).toEqual([]);
  });

  test('one unreadable row refuses the whole file', async () => {
    await expect(importInto(await logbookWith({}), `${DAYS}2026/1/9,?,1`)).rejects.toThrow(
      ImportError,
    );
  });

  test('a disk that fills up halfway leaves nothing behind', async () => {
    const logbook = await logbookWith({});
    const rows = Array.from({ length: 900 }, (_, n) => `${plusDays('2020-01-01', n)},500`);
    await logbook.read(({ database }) => database.execAsync('PRAGMA max_page_count = 150'));
    await expect(importInto(logbook, `日付,売上\n${rows.join('\n')}`)).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });
    expect(Object.values(await contentsOf(logbook)).flat()).toEqual([]);
  });

  test('keeps every yen, and the same data saved another way is the same records', async () => {
    const ride = fc.record({
      day: fc.nat(3),
      minute: fc.nat(1439),
      fare: fc.integer({ min: 1, max: 199_000 }),
      fee: fc.nat(500),
    });
    const rides = fc.uniqueArray(ride, {
      minLength: 1,
      maxLength: 40,
      selector: (one) => `${one.day} ${one.minute}`,
    });
    const asCsv = (some, delimiter, spell) =>
      Papa.unparse(
        some.map(({ day, minute, fare, fee }) => ({
          日付: `2026/1/${day + 1}`,
          乗車: `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`,
          運賃: spell(fare),
          迎車料金: spell(fee),
        })),
        { delimiter },
      );

    const property = fc.asyncProperty(rides, async (some) => {
      const [phone, otherPhone] = [await logbookWith({}), await logbookWith({})];
      const resaved = shiftJis(asCsv(some, '\t', (yen) => `${yen.toLocaleString('en')}円`));
      await importInto(phone, asCsv(some, ',', String));
      await importInto(otherPhone, resaved);

      const contents = await contentsOf(phone);
      expect(sum(contents.rides, rideRevenueYen)).toBe(sum(some, ({ fare, fee }) => fare + fee));
      expect(contents.reports).toEqual(contents.shifts.map(newReportFor));
      expect(await contentsOf(otherPhone)).toEqual(contents);
      expect(await importInto(phone, resaved)).toMatchObject({
        records: 0,
        alreadyThere: some.length,
      });
      expect(await importInto(phone, asCsv([...some].reverse(), ';', String))).toMatchObject({
        records: 0,
      });
    });
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });

  test('a file that has grown adds only its new rows, and keeps edits made in the app', async () => {
    const logbook = await logbookWith({});
    await importInto(logbook, RIDES);
    const [first, second] = (await contentsOf(logbook)).rides;
    await edit(logbook, { rides: [{ id: first.id, fareYen: 7 }, ...deleted(second.id)] });

    const grown = `${RIDES}2026/1/5,1:00,1:10,900\n2026/1/7,9:00,9:10,500\n`;
    expect(await importInto(logbook, grown)).toMatchObject({
      rides: 2,
      revenueYen: 1400,
      alreadyThere: 2,
    });
    const { shifts, rides } = await contentsOf(logbook);
    expect(sum(rides, rideRevenueYen)).toBe(1407);
    expect(shifts[0].returnAt).toBe(japanTime('2026-01-06 01:10'));
  });

  test('a day that was recorded in the app, or imported in another shape, is left out', async () => {
    const recorded = await logbookWith(recordsOf(worked('own', '2026-01-05 08:00')));
    expect(await importInto(recorded, DAYS)).toMatchObject({ revenueYen: 60000, alreadyThere: 1 });
    expect(await importInto(recorded, RIDES)).toMatchObject({ records: 0, alreadyThere: 2 });
    const afterMidnight = '乗車日時,降車,運賃\n2026/1/6 1:00,,900';
    expect(await importInto(recorded, afterMidnight)).toMatchObject({ records: 0 });

    const imported = await logbookWith({});
    await importInto(imported, DAYS);
    expect(await importInto(imported, RIDES)).toMatchObject({ records: 0 });
  });

  test('a day that arrives between the preview and the import is left out too', async () => {
    const logbook = await logbookWith({});
    const preview = await previewImport(logbook, Buffer.from(DAYS));
    await edit(logbook, recordsOf(worked('synced', '2026-01-07 08:00')));
    expect(await commitImport(logbook, preview)).toMatchObject({ revenueYen: 70000 });
    expect(await commitImport(logbook, preview)).toMatchObject({ records: 0 });
  });
});

describe('an export', () => {
  const [monday, tuesday] = [worked('mon', '2026-01-05 08:00'), worked('tue', '2026-01-06 20:00')];

  test('brings back what was deleted, and overwrites nothing', async () => {
    const logbook = await logbookWith(recordsOf(monday, tuesday));
    const csv = await exportOf(logbook);
    await edit(logbook, { rides: [{ id: 'mon-ride-0', fareYen: 1100 }] });
    const expected = await contentsOf(logbook);
    await edit(logbook, {
      shifts: deleted('tue'),
      reports: deleted('tue-report'),
      rides: deleted('mon-ride-1', 'tue-ride-0', 'tue-ride-1'),
    });
    expect(await importInto(logbook, csv)).toMatchObject({ days: 2, rides: 3, revenueYen: 5000 });
    expect(await contentsOf(logbook)).toEqual(expected);
  });

  test('does not bring back a report that was merged away', async () => {
    const logbook = await logbookWith(recordsOf(monday, tuesday));
    const csv = await exportOf(logbook);
    await edit(logbook, mergeReports([monday], [tuesday]));
    expect(await importInto(logbook, csv)).toMatchObject({ records: 0 });
  });

  test('leaves out a day and a ride that the driver has since typed in again', async () => {
    const csv = await exportOf(await logbookWith(recordsOf(monday, tuesday)));
    const retyped = { ...tuesday, rides: [{ ...tuesday.rides[0], id: 'retyped' }] };
    const logbook = await logbookWith(recordsOf(retyped));
    await importInto(logbook, DAYS);
    expect(await importInto(logbook, csv)).toMatchObject({ rides: 1, revenueYen: 2000 });
  });

  test('never makes a second active shift', async () => {
    const occupied = shiftLog({ id: 'old', depart: '2026-01-05 08:00', rides: [{ on: 30 }] });
    const csv = await exportOf(await logbookWith(recordsOf(occupied)));
    const logbook = await logbookWith(
      recordsOf(shiftLog({ id: 'now', depart: '2026-03-01 08:00' })),
    );
    await importInto(logbook, csv);
    const closedAt = japanTime('2026-01-05 08:30');
    expect(await contentsOf(logbook)).toMatchObject({
      shifts: [{ status: 'active' }, { status: 'closed', returnAt: closedAt, needsReview: true }],
      rides: [{ offAt: closedAt, needsReview: true }],
    });
  });

  test.each([
    ['bad_amount', (csv) => csv.replace(',1000,,', ',abc,,')],
    ['out_of_range', (csv) => csv.replace(',1000,,', ',200001,,')],
    ['bad_value', (csv) => csv.replace('帰庫済み', '休み')],
    ['missing_value', (csv) => csv.replace('mon-ride-0', '')],
    ['repeated_row', (csv) => csv.replace('mon-ride-1', 'mon-ride-0')],
    ['missing_column', (csv) => csv.replace('迎車料金', 'x')],
  ])('an edited one is refused with %s', async (code, damage) => {
    const csv = await exportOf(await logbookWith(recordsOf(monday)));
    await expect(importInto(await logbookWith({}), damage(csv))).rejects.toMatchObject({
      problems: [{ code }],
    });
  });
});
