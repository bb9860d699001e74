import { formatHoursMinutes, formatKm, formatStopwatch, formatYen } from './figures.js';

test.each([
  [formatYen, 0, '¥0'],
  [formatYen, 999.5, '¥1,000'],
  [formatYen, 1_234_567, '¥1,234,567'],
  [formatYen, -12_300, '−¥12,300'],
  [formatKm, 2960, '3.0 km'],
  [formatHoursMinutes, (262 * 60 + 5) * 60_000, '262:05'],
  [formatStopwatch, 65_900, '1:05'],
  [formatStopwatch, 3_605_000, '1:00:05'],
])('%p writes %d as %s', (format, value, text) => {
  expect(format(value)).toBe(text);
});
