// Which alerts and weather the line shows, and when it changes.

import { HOUR_MS } from '../calendar.js';
import { currentAlerts, currentWeather, nextAlertChange } from './alertLine.js';

const ALERTS = [
  { id: 'arrivals', severity: 'low', startsAt: 100, expiresAt: 900 },
  { id: 'concert', severity: 'low', startsAt: 300, expiresAt: 800 },
  { id: 'rail', severity: 'high', startsAt: 200, expiresAt: 500 },
];

test.each([
  [99, [], 100],
  [100, ['arrivals'], 200],
  [499, ['rail', 'concert', 'arrivals'], 500],
  [500, ['concert', 'arrivals'], 800],
  [900, [], null],
])('at %d the line holds %j, until %s', (now, ids, nextChange) => {
  expect(currentAlerts(ALERTS, now).map((alert) => alert.id)).toEqual(ids);
  expect(nextAlertChange(ALERTS, [null, null], now)).toBe(nextChange);
});

test('the newer report of the weather counts, for six hours', () => {
  const reports = [{ weather: 'clear', at: 0 }, null, { weather: 'rain', at: HOUR_MS }];
  expect(currentWeather(reports, 7 * HOUR_MS - 1)).toBe('rain');
  expect(currentWeather(reports.toReversed(), 2 * HOUR_MS)).toBe('rain');
  expect(nextAlertChange([], reports, 2 * HOUR_MS)).toBe(7 * HOUR_MS);
  expect(currentWeather(reports, 7 * HOUR_MS)).toBeNull();
});

test('with no report the weather is unknown', () => {
  expect(currentWeather([null, null], 0)).toBeNull();
});
