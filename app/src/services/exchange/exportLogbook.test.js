import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dateOfShift } from '@andon/core/calendar';
import { sum } from '@andon/core/lists';
import { newReportFor } from '@andon/core/records/blanks';
import { cellId, collectionFields } from '@andon/core/records/schemas';
import { rideRevenueYen } from '@andon/core/shift/shiftLog';
import fc from 'fast-check';
import Papa from 'papaparse';
import { contentsOf, logbookWith } from '../../../../test/support/logbookContents';
import { shiftLog } from '../../../../test/support/records';
import { resavedByExcel } from '../../../../test/support/spreadsheets';
import { exportLogbook } from './exportLogbook';
import { commitImport, previewImport } from './importLogbook';

const AWKWARD = [
  ...`=+-@'",;\t\r\n 0/＝雨🚕\0\x1b`,
  '\r\n',
  '\ud83d',
  '\uFEFF',
  '_x0041_',
  'sep=',
  '1',
];

// Any value that a schema accepts, so a field added to the schemas fails here until it is exported.
function anyValueOf(schema) {
  const steps = schema.pipe?.flatMap((step) => step.pipe ?? step) ?? [];
  const rule = (type) => steps.find((step) => step.type === type)?.requirement;
  const [min, max, step = 1] = ['min_value', 'max_value', 'multiple_of'].map(rule);
  const text = fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: rule('min_length') });
  return {
    nullable: () => fc.option(anyValueOf(schema.wrapped)),
    picklist: () => fc.constantFrom(...schema.options),
    array: () => fc.array(anyValueOf(schema.item)),
    boolean: fc.boolean,
    string: () => (rule('regex') ? fc.stringMatching(rule('regex')) : text),
    number: () =>
      steps.some(({ type }) => type === 'integer')
        ? fc.integer({ min: min / step, max: max / step }).map((steps) => steps * step)
        : fc.double({ min, max, noNaN: true }),
  }[schema.type]();
}

function anyRecords(collection, options) {
  const fields = Object.entries(collectionFields[collection]);
  const record = fc.record(
    Object.fromEntries(fields.map(([name, one]) => [name, anyValueOf(one)])),
  );
  return fc.array(record, options);
}

const anyLogbook = fc
  .record({
    shifts: anyRecords('shifts', { minLength: 3, maxLength: 3 }),
    reports: anyRecords('reports', { minLength: 2, maxLength: 2 }),
    rides: anyRecords('rides'),
    breaks: anyRecords('breaks'),
    fareTables: anyRecords('fareTables', { maxLength: 1 }),
    cellNames: anyRecords('cellNames', { maxLength: 1 }),
    cell: anyValueOf(cellId),
  })
  .map(({ shifts, reports, rides, breaks, fareTables, cellNames, cell }) => {
    const userId = 'driver';
    const inShift = (row, n) => ({ ...row, id: `-${n}`, shiftId: `s${n % 3}` });
    const merged = [['s0', 's1'], ['s2']];
    return {
      shifts: shifts
        .sort((a, b) => a.departAt - b.departAt)
        .map((shift, n) => ({ ...shift, userId, id: `s${n}`, reportId: n < 2 ? 'r0' : 'r1' }))
        .map((shift, n) => (n < 2 ? { ...shift, status: 'closed' } : shift)),
      reports: reports.map((report, n) => ({
        ...report,
        userId,
        id: `r${n}`,
        date: dateOfShift(shifts[n]),
        shiftIds: merged[n],
      })),
      rides: rides.map(inShift),
      breaks: breaks.map(inShift),
      fareTables: fareTables.map((table) => ({ ...table, id: table.region })),
      cellNames: cellNames.map((name) => ({ ...name, id: cell })),
    };
  });

async function imported(bytes, userId) {
  const logbook = await logbookWith({}, userId);
  await commitImport(logbook, await previewImport(logbook, bytes));
  return contentsOf(logbook);
}

const forAnyExport = (check) =>
  fc.assert(
    fc.asyncProperty(anyLogbook, fc.constantFrom('ja', 'en'), async (records, language) => {
      const logbook = await logbookWith(records);
      await check(await exportLogbook(logbook, { language }), await contentsOf(logbook), logbook);
    }),
    { seed: 4, numRuns: 60 },
  );

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const fixture = (name) => readFileSync(join(__dirname, '../../../../test/fixtures', name));
const FIXTURE_RECORDS = JSON.parse(fixture('export-v1.json'));

test('an export imports without loss of any field, and adds nothing to its own logbook', () =>
  forAnyExport(async (csv, contents, logbook) => {
    expect(await imported(Buffer.from(csv))).toEqual(contents);
    expect(await previewImport(logbook, Buffer.from(csv))).toMatchObject({ records: 0 });
  }));

test('every yen and every instant survives being opened and saved by Excel', () => {
  const exact = (contents) =>
    Object.values(contents)
      .flat()
      .map((record) => Object.entries(record).filter(([field]) => /(Yen|At|id)$/.test(field)));
  return forAnyExport(async (csv, contents) => {
    expect(exact(await imported(resavedByExcel(csv)))).toEqual(exact(contents));
  });
});

test('the revenue column sums to the revenue, and no cell is a formula', () =>
  forAnyExport(async (csv, { shifts, rides }) => {
    const rows = rowsOf(csv);
    expect(sum(rows, (row) => Number(row.営収 ?? row.Revenue))).toBe(
      sum(shifts, (shift) => shift.lumpRevenueYen) + sum(rides, rideRevenueYen),
    );
    const isFormula = (cell) => /^\s*[=+\-@＝]/.test(cell) && Number.isNaN(Number(cell));
    expect(rows.flatMap(Object.values).filter(isFormula)).toEqual([]);
  }));

test('reads well in Japanese Excel: its mark, its line ends, Japan time and place names', async () => {
  const csv = await exportLogbook(await logbookWith(FIXTURE_RECORDS), { language: 'ja' });
  expect(csv).toMatch(/^\uFEFF記録の種類,[^\n]+\r\n/);
  expect(rowsOf(csv).find((row) => row.記録ID === 'night-ride-1')).toMatchObject({
    記録の種類: '営業',
    乗務日: '2026-01-31',
    開始: '01:30',
    発地: '港区 タワー下',
    着地: expect.stringMatching(/^渋谷区 /),
    支払方法: 'カード',
  });
});

test('exports more than a page, and rides whose shift has not arrived', async () => {
  const rides = Array.from({ length: 1001 }, (_, n) => ({ on: n, off: n + 1, fareYen: 10 }));
  const logbook = await logbookWith({
    rides: shiftLog({ depart: '2026-01-05 08:00', rides }).rides,
  });
  const contents = await imported(Buffer.from(await exportLogbook(logbook, { language: 'en' })));
  expect(sum(contents.rides, rideRevenueYen)).toBe(10_010);
  expect(contents.reports).toEqual([newReportFor(contents.shifts[0])]);
});

test.each(['export-v1.ja.csv', 'export-v1.en.csv'])(
  '%s opens whole, in any account',
  async (name) => {
    const expected = JSON.parse(fixture('export-v1.json'), (key, value) =>
      key === 'userId' ? 'other' : value,
    );
    expect(await imported(fixture(name), 'other')).toEqual(expected);
  },
);
