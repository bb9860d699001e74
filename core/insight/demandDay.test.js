// Holidays and their eves, including the ones that the law moves or adds.

import { demandWeekday } from './demandDay.js';

test.each([
  ['an ordinary Tuesday', '2026-06-09', 2],
  ['an ordinary Saturday', '2026-06-13', 6],
  ['a holiday on a Wednesday', '2026-02-11', 0],
  ['its eve', '2026-02-10', 5],
  ['the day after it', '2026-02-12', 4],
  ['the eve of New Year, across the year', '2025-12-31', 5],
  ['a holiday that is also an eve', '2026-05-04', 0],
  ['the substitute for a holiday on a Sunday', '2026-05-06', 0],
  ['a day between two holidays', '2026-09-22', 0],
  ['the enthronement', '2019-05-01', 0],
  ['Marine Day, moved for the Olympics', '2021-07-22', 0],
  ['the Monday that it was moved from', '2021-07-19', 1],
  ['an equinox far ahead', '2045-09-22', 0],
])('%s', (_, date, weekday) => {
  expect(demandWeekday(date)).toBe(weekday);
});
