// Figures that read the same in every language.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from './calendar.js';

const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export const formatCount = (count) => grouped.format(count);

export const formatYen = (yen) => `${Math.round(yen) < 0 ? '−' : ''}¥${formatCount(Math.abs(yen))}`;

export const formatKm = (metres) => `${(metres / 1000).toFixed(1)} km`;

// Details on one line, leaving out the empty ones.
export const joinDetails = (details) => details.filter(Boolean).join(' · ');

const sixtieths = (count) => String(Math.floor(count) % 60).padStart(2, '0');

// Hours and minutes, as on the paper report: 19:05.
export const formatHoursMinutes = (ms) =>
  `${Math.floor(ms / HOUR_MS)}:${sixtieths(ms / MINUTE_MS)}`;

export function formatStopwatch(ms) {
  const minutes = ms < HOUR_MS ? Math.floor(ms / MINUTE_MS) : formatHoursMinutes(ms);
  return `${minutes}:${sixtieths(ms / SECOND_MS)}`;
}
