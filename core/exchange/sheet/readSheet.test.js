import { shiftJis } from '../../../test/support/spreadsheets.js';
import { clockOf, dateOf, dateOfShift } from '../../calendar.js';
import { logRevenueYen, logRideCount } from '../../shift/shiftLog.js';
import { MAX_IMPORT_BYTES } from '../limits.js';
import { readLogbookFile } from '../readLogbookFile.js';
import { runAtOnce } from '../steps.js';

// Rows are written with | between them.
const read = (rows, date) =>
  runAtOnce(readLogbookFile(shiftJis(rows.replaceAll('|', '\r\n')), { date, today: '2026-12-31' }));
const daysOf = (...input) =>
  read(...input)
    .logs.map((log) => `${dateOfShift(log.shift)} ${logRideCount(log)} ${logRevenueYen(log)}`)
    .sort();
const when = (instant) => `${dateOf(instant)} ${clockOf(instant)}`;

function problemsOf(...input) {
  try {
    return read(...input);
  } catch (error) {
    return error.problems ?? error;
  }
}

describe('a row per day', () => {
  test('becomes shifts with totals, without days off or the total row', () => {
    const { shape, logs, ignoredColumns } = read(
      '2025年3月 売上,,,,,,|,,,,,,|日付,曜日,営収,件数,出庫,帰庫,メモ|' +
        '2025/3/3,月,"\\80,100",30,7:30,26:45,"雨, 渋滞"|2025/3/4,火,明け,,,,|' +
        '2025/3/5,水,５５０００円,,,,|合計,,"\\135,100",30,,,',
    );
    expect([shape, ignoredColumns]).toEqual(['days', ['曜日']]);
    const [timed, dateOnly] = logs.map((log) => log.shift);
    expect(logs).toHaveLength(2);
    expect(timed).toMatchObject({ lumpRevenueYen: 80100, lumpRides: 30, note: '雨, 渋滞' });
    expect([timed.departAt, timed.returnAt].map(when)).toEqual([
      '2025-03-03 07:30',
      '2025-03-04 02:45',
    ]);
    expect(dateOnly).toMatchObject({ lumpRevenueYen: 55000, returnAt: null, manual: true });
    expect(when(dateOnly.departAt)).toBe('2025-03-05 00:00');
  });

  // prettier-ignore
  test.each([
    ['English headers', 'Date,Sales (JPY)|5-Jan-26,1100|7-Jan-26,2200'],
    ['before tax beside with tax', '日付,売上(税抜),売上金額(税込)|2026/1/5,1000,1100|2026/1/7,2000,2200'],
    ['dates under no header', ',売上|2026/1/5,1100|2026/1/7,2200'],
    ['before tax alone', '乗務日,税抜営収|R8.1.5,1000|R8.1.7,2000'],
    ['tax added in a total', '日付,売上,消費税,合計|2026/1/5,1000,100,1100|2026/1/7,2000,200,2200'],
    ['a header of two rows', '日付,売上,|,税抜,税込|2026/1/5,1000,1100|2026/1/7,2000,2200'],
    ['cash and not cash', '日付,現収,未収|2026/1/5,1100,|2026/1/7,200,2000'],
    ['a running total beside', '日付,売上,合計|2026/1/5,1100,1100|2026/1/6,,1100|2026/1/7,2200,3300'],
    ['a summary beside', '日付,売上,,,|2026/1/5,1100,,月計,3300|2026/1/6,0,,,|2026/1/7,2200,,平均,1650'],
    ['remarks that speak of totals', '日付,所感,売上|2026/1/5,平均より良い,1100|2026/1/7,計画どおり,2200'],
    ['subtotals and a repeated header', '日付,売上|2026/1/5,1100|第1週 小計,1100|日付,売上|2026/1/7,2200'],
    ['columns that move', '日付,売上|2026/1/5,1100|売上,日付|2200,2026/1/7'],
    ['a total without a label', '日付,売上|2026/1/5,1100|2026/1/7,2200|,3300'],
    ['figures and a note at the foot', '日付,売上|2026/1/5,1100|2026/1/7,2200|合計,3300|歩合,1980|※2月1日 確認,'],
    ['a summary above', '売上,回数|3300,9|,|日付,売上|2026/1/5,1100|2026/1/7,2200'],
    ['the year in the title', '令和8年 売上表,|日付,売上|1月5日,1100|1月7日,2200'],
    ['the month in the title', '2026年1月,|日,売上|5,1100|7日,2200|31,'],
    ['year, month and day apart', '年,月,日,売上|2026,1,5,1100|,,7,2200'],
    ['order settled by the title', 'January 2026,|Date,Revenue|05/01/2026,1100|07/01/2026,2200'],
    ['order settled by weekdays', '日付,曜日,売上|1/5/2026,月,1100|1/7/2026,水,2200'],
    ['dates only in the times', '出庫日時,帰庫日時,売上|2026/1/5 8:00,2026/1/6 3:00,1100|2026/1/7 8:00,1900/1/1 3:15,2200'],
  ])('reads %s', (_, rows) => {
    expect(daysOf(rows)).toEqual(['2026-01-05 0 1100', '2026-01-07 0 2200']);
  });

  test('one day above 12 settles the order for the whole file', () => {
    expect(daysOf('Date,Sales|2/1/2026,1|13/1/2026,2')).toEqual([
      '2026-01-02 0 1',
      '2026-01-13 0 2',
    ]);
  });

  test('a pay month without years runs over the new year', () => {
    const rows = '日付,売上|12月30日,1|1月5日,2';
    const days = ['2025-12-30 0 1', '2026-01-05 0 2'];
    expect(daysOf(`2026年1月度,|${rows}`)).toEqual(days);
    expect(daysOf(rows, '2025-12-30')).toEqual(days);
  });
});

describe('a row per ride', () => {
  test("a meter's print-out gives rides, a break and a charter, past midnight", () => {
    const { logs, ignoredColumns } = read(
      'No,乗車,降車,時間,迎,乗車地,降車地,営Km,男,女,合計|1,９：００,9:20,0:20,迎,港区芝2,北区王子1,12.5,1,2,"5,400"|' +
        '休,12:00,13:00,1:00,,北区王子1,,,,,|貸1,14:00,18:00,4:00,,港区台場1,港区台場1,,1,,20000|' +
        '2,23:50,0:10,0:20,,港区芝2,港区芝5,1.0,,1,600|3,1:30,1:40,0:10,,港区芝5,港区芝2,1.0,,1,700|,,,5:50,,,,14.5,2,4,26700',
      '2026-01-31',
    );
    const [{ shift, rides, breaks }] = logs;
    expect([logs.length, ignoredColumns]).toEqual([1, ['時間']]);
    expect([shift.departAt, shift.returnAt].map(when)).toEqual([
      '2026-01-31 09:00',
      '2026-02-01 01:40',
    ]);
    expect(rides).toMatchObject([
      {
        fareYen: 5400,
        distanceM: 12500,
        passengers: 3,
        onPlace: '港区芝2',
        note: '迎',
        manual: true,
      },
      { fareYen: 20000, distanceM: 0, note: '貸1' },
      { fareYen: 600 },
      { fareYen: 700 },
    ]);
    expect(breaks).toMatchObject([{ place: '北区王子1', shiftId: shift.id }]);
  });

  test('keeps fare, pickup fee and toll apart, and knows payment and method words', () => {
    const { rides } = read(
      '日付,乗車時刻,運賃,迎車料金,高速代,合計,支払方法,乗車方法|' +
        '2026/1/5,9:00,3000,400,720,4120,クレジット,GO|2026/1/5,10:00,3000,400,720,3400,PayPay,流し|' +
        '2026/1/5,11:00,500,,,,ツケ,',
    ).logs[0];
    expect(rides).toMatchObject([
      { fareYen: 3000, pickupFeeYen: 400, tollYen: 720, payment: 'card', method: 'app' },
      { fareYen: 3000, pickupFeeYen: 400, tollYen: 720, payment: 'qr', method: 'cruise' },
      { fareYen: 500, payment: null, method: null, note: 'ツケ' },
    ]);
  });

  // prettier-ignore
  test.each([
    ["the shift's date", '日付,乗車,運賃|2026/1/5,22:00,1|2026/1/5,1:30,2|2026/1/6,20:00,4'],
    ['hours past 24', '日付,乗車,運賃|2026/1/5,22:00,1|2026/1/5,25:30,2|2026/1/6,20:00,4'],
    ['calendar dates', '日付,乗車,運賃|2026/1/5,22:00,1|2026/1/6,1:30,2|2026/1/6,20:00,4'],
    ['the date once a day', '日付,時刻,運賃|2026/1/5,22:00,1|〃,1:30,2|,小計,3|2026/1/6,20:00,4'],
    ['a title for each day', '2026年1月5日 日報,|乗車,運賃|22:00,1|1:30,2|2026年1月6日 日報,|乗車,運賃|20:00,4'],
    ["each report's head", '日付,回数,営収|2026/1/5,2,3|乗車,運賃,|22:00,1,|1:30,2,|日付,回数,営収|2026/1/6,1,4|乗車,運賃,|20:00,4,'],
    ['a date with its time', '日時,降車,運賃|2026/1/5 22:00,22:10,1|2026/1/6 1:30,1:40,2|2026/1/6 20:00,20:10,4'],
    ['newest first', 'Pickup time,Fare|2026-01-06 8:00 PM,4|2026-01-06 1:30 AM,2|2026-01-05 10:00 PM,1'],
    ['UTC', 'timestamp,amount,payment|2026-01-05T13:00:00Z,1,cash|2026-01-05T16:30:00Z,2,cash|2026-01-06T11:00:00Z,4,cash'],
  ])('finds the same two night shifts from %s', (_, rows) => {
    const shifts = read(rows).logs.map((log) => log.rides.map((ride) => when(ride.onAt)));
    expect(shifts).toEqual([['2026-01-05 22:00', '2026-01-06 01:30'], ['2026-01-06 20:00']]);
    expect(daysOf(rows)).toEqual(['2026-01-05 2 3', '2026-01-06 1 4']);
  });

  test('rows in any order give the same records', () => {
    const rows = ['9:00,1', '13:00,2', '18:00,3', '23:00,4', '1:00,5'];
    const inOrder = (...order) =>
      read(['乗車,運賃', ...order.map((n) => rows[n])].join('|'), '2026-01-05').logs;
    expect(inOrder(4, 3, 2, 1, 0)).toEqual(inOrder(0, 1, 2, 3, 4));
    expect(inOrder(2, 0, 4, 1, 3)).toEqual(inOrder(0, 1, 2, 3, 4));
  });

  test('fares without times sit on a shift that has only its date', () => {
    const [{ shift, rides }] = read(
      '日付,乗車,降車,現金,カード|2026/1/5 0:00,銀座,新橋,500,|,渋谷,中野,1000,2000',
    ).logs;
    expect(shift.returnAt).toBeNull();
    expect(rides).toMatchObject([
      { onPlace: '銀座', offPlace: '新橋', fareYen: 500, payment: 'cash' },
      { fareYen: 3000, payment: 'cash', secondPayment: 'card', secondPaymentYen: 2000 },
    ]);
  });
});

describe('problems', () => {
  // prettier-ignore
  test.each([
    ['needs_date', 2, '乗車,運賃|9:00,500'],
    ['needs_date', 3, '出力 2027/3/1,|日付,売上|1月5日,500'],
    ['ambiguous_date', 2, 'Date,Sales|1/5/2026,500|1/7/2026,600'],
    ['date_without_month', 5, '2026年1月度,|日,売上|30,1|31,2|1,3'],
    ['future_date', 2, '日付,売上|2062/1/5,500'],
    ['total_too_high', 3, '日付,金額,合計|2026/1/5,50000,50000|2026/1/7,60000,110000'],
    ['bad_date', 3, '日付,売上|,|2026/2/30,500'],
    ['bad_amount', 2, '日付,売上|2026/1/5,71.000'],
    ['bad_amount', 2, '日付,売上|2026/1/5,#REF!'],
    ['bad_number', 2, '日付,売上,回数|2026/1/5,500,約20'],
    ['bad_time', 2, '日付,乗車,運賃|2026/1/5,9:75,500'],
    ['ends_before_start', 2, '日付,乗車,降車,運賃|2026/1/5,9:30,9:10,500'],
    ['out_of_range', 2, '日付,売上|2026/1/5,-500'],
    ['revenue_too_high', 2, '日付,乗車,運賃|2026/1/5,9:00,200001'],
    ['too_long', 2, `日付,売上,備考|2026/1/5,500,${'あ'.repeat(501)}`],
    ['missing_date', 4, '2026年1月5日,|売上,回数|500,1|700,1'],
    ['missing_date', 3, '日付,売上,回数|2026/1/5,500,1|,700,1'],
    ['missing_amount', 2, '日付,乗車,運賃|2026/1/5,9:00,'],
    ['missing_time', 3, '日付,乗車,運賃|2026/1/5,9:00,500|2026/1/5,,700'],
    ['extra_cells', 2, '日付,売上|2026/1/5,71,300'],
    ['repeated_row', 3, '日付,売上,回数|2026/1/5,500,1|2026-01-05,500,1'],
    ['repeated_row', 3, '日付,売上|2026/1/5,71300|2026/1/5,71300|2026/1/7,500'],
    ['repeated_column', 1, '日付,売上,日付,売上|2026/1/5,500,2026/2/5,600'],
    ['mixed_tables', 3, '日付,回数,売上|2026/1/5,1,500|2026/1/7,1,600|乗車,運賃,|9:00,500,'],
    ['no_header', undefined, '月,売上|1月,900000'],
    ['no_header', undefined, 'name,age|Sato,52'],
    ['no_records', undefined, '日付,売上|2026/1/5,'],
    ['no_records', undefined, ''],
    ['not_csv', undefined, 'PK\x03\x04'],
  ])('%s in row %s', (code, row, rows) => {
    expect(problemsOf(rows).map((problem) => [problem.code, problem.row])).toEqual([[code, row]]);
  });

  test('names column and value, and stops at twenty', () => {
    const problems = problemsOf(`日付,売上,回数${'|2026/1/5,不明,1'.repeat(30)}`);
    expect(problems).toHaveLength(20);
    expect(problems[0]).toEqual({ code: 'bad_amount', row: 2, column: '売上', value: '不明' });
  });

  test('refuses a file over the limit without looking into it', () => {
    expect(() => runAtOnce(readLogbookFile({ length: MAX_IMPORT_BYTES + 1 }))).toThrow('too_large');
  });
});
