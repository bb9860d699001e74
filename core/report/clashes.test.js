import { japanTime, shiftLog } from '../../test/support/records.js';
import { parseClockMinutes } from '../typed.js';
import { rowClash, shiftClash } from './clashes.js';
import { shiftTimes, spanInShift } from './typedTimes.js';

// 08:00 to 04:00, with rides at 09:00–09:20 and 23:50–00:20, and a break at 12:00–13:00.
const log = shiftLog({
  depart: '2026-03-10 08:00',
  minutes: 1200,
  rides: [
    { on: 60.5, off: 80.5 },
    { on: 950, off: 980 },
  ],
  breaks: [{ start: 240, end: 300 }],
});
const now = japanTime('2026-03-20 12:00');
const minutes = (from, to) => ({ from: parseClockMinutes(from), to: parseClockMinutes(to) });

test.each([
  ['9:20', '9:40', null],
  ['1:30', '25:45', null],
  ['9:10', '9:30', { code: 'overlaps_ride', number: 1 }],
  ['23:40', '0:05', { code: 'overlaps_ride', number: 2 }],
  ['11:00', '14:00', { code: 'overlaps_break' }],
  ['10:00', '9:50', { code: 'backwards' }],
  ['7:50', '8:10', { code: 'before_depart' }],
  ['3:50', '4:10', { code: 'after_return' }],
])('a ride typed as %s to %s clashes with %j', (from, to, clash) => {
  const span = spanInShift(log.shift, minutes(from, to), null, now);
  const found = rowClash([log], { id: 'new', shiftId: 'shift', ...span }, now);
  expect(found).toEqual(clash && expect.objectContaining(clash));
});

test('a time that the driver left as it was keeps its seconds', () => {
  const recorded = { from: log.rides[0].onAt, to: log.rides[0].offAt };
  expect(spanInShift(log.shift, minutes('09:00', '09:25'), recorded, now)).toEqual({
    from: recorded.from,
    to: japanTime('2026-03-10 09:25'),
  });
});

test('a shift longer than a day keeps its length until its Return is retyped', () => {
  const { shift } = shiftLog({ depart: '2026-03-10 08:00', minutes: 34 * 60 });
  const returnAt = (to) =>
    shiftTimes(shift, { date: '2026-03-10', ...minutes('8:00', to) }).returnAt;
  expect(returnAt('18:00')).toBe(japanTime('2026-03-11 18:00'));
  expect(returnAt('17:30')).toBe(japanTime('2026-03-10 17:30'));
  expect(returnAt('3:00')).toBe(japanTime('2026-03-11 03:00'));
  expect(returnAt('41:30')).toBe(japanTime('2026-03-11 17:30'));
});

test.each([
  ['2026-03-10', '7:30', '3:00', null],
  ['2026-03-10', '9:10', '4:00', 'leaves_out_ride'],
  ['2026-03-10', '8:00', '0:10', 'leaves_out_ride'],
  ['2026-03-10', '8:00', '7:00', 'overlaps_shift'],
  ['2026-03-21', '8:00', '4:00', 'future'],
])('the shift retimed to %s %s–%s clashes with %s', (date, from, to, code) => {
  const next = shiftLog({ id: 'next', depart: '2026-03-11 06:00', minutes: 600 }).shift;
  const shift = { ...log.shift, ...shiftTimes(log.shift, { date, ...minutes(from, to) }) };
  expect(shiftClash([log], shift, [log.shift, next], now)?.code ?? null).toBe(code);
});

test("a day's total cannot double a day that is already recorded", () => {
  const total = {
    id: 'total',
    manual: true,
    status: 'closed',
    departAt: japanTime('2026-03-10 00:00'),
    returnAt: null,
  };
  expect(shiftClash([], total, [log.shift], now).code).toBe('day_taken');
});
