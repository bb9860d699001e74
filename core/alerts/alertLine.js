// What the alert line shows at a given time, and when that next changes.

import { HOUR_MS } from '../calendar.js';

export const WEATHER_LASTS_MS = 6 * HOUR_MS;

const isHigh = (alert) => Number(alert.severity === 'high');

// The most severe first, and among equals the latest to start.
export const currentAlerts = (alerts, now) =>
  alerts
    .filter((alert) => alert.startsAt <= now && now < alert.expiresAt)
    .sort((a, b) => isHigh(b) - isHigh(a) || b.startsAt - a.startsAt);

// The newest of the operator's and the driver's reports, either of which may be null.
const newestReport = (reports) => reports.filter(Boolean).sort((a, b) => b.at - a.at)[0];

// A weather class, or null: an unknown weather is never guessed.
export function currentWeather(reports, now) {
  const report = newestReport(reports);
  return report && now < report.at + WEATHER_LASTS_MS ? report.weather : null;
}

export function nextAlertChange(alerts, reports, now) {
  const report = newestReport(reports);
  const changes = alerts
    .flatMap((alert) => [alert.startsAt, alert.expiresAt])
    .concat(report ? report.at + WEATHER_LASTS_MS : [])
    .filter((instant) => instant > now);
  return changes.length > 0 ? Math.min(...changes) : null;
}
