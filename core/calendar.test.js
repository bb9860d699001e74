import { execFileSync } from 'node:child_process';
import { japanTime, shiftLog } from '../test/support/records.js';
import { dateOfShift, workingToday } from './calendar.js';

describe('a shift from 08:00 on 31 January', () => {
  const active = shiftLog({ depart: '2026-01-31 08:00' }).shift;
  const closed = shiftLog({ depart: '2026-01-31 08:00', minutes: 20 * 60 }).shift;

  test('is still "today", and January, at 01:30', () => {
    expect(workingToday(active, japanTime('2026-02-01 01:30'))).toBe('2026-01-31');
    expect(dateOfShift(closed)).toBe('2026-01-31');
  });

  test('stays "today" until eight hours after its Return at 04:00', () => {
    expect(workingToday(closed, japanTime('2026-02-01 11:59'))).toBe('2026-01-31');
    expect(workingToday(closed, japanTime('2026-02-01 12:00'))).toBe('2026-02-01');
  });
});

test('with no shift, today is the date in Japan', () => {
  expect(workingToday(null, Date.UTC(2026, 0, 31, 15))).toBe('2026-02-01');
});

// 8 March 2026 has no 02:30 in Los Angeles.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu'])(
  'the calendar is the same on a phone set to %s',
  (TZ) => {
    const script = `
      import * as c from '@andon/core/calendar';
      const at = c.instantOn('2026-03-08', 150);
      console.log(c.dateOf(at), c.clockOf(at), c.weekdayOf('2026-03-08'), c.plusDays('2026-03-08', 1),
        c.plusMonths('2026-03-31', -1), c.lastOfMonth('2026-03-01'), c.daysBetween('2026-03-01', '2026-03-31'));`;
    const printed = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { TZ },
    });
    expect(String(printed).trim()).toBe('2026-03-08 02:30 0 2026-03-09 2026-02-28 2026-03-31 30');
  },
);
