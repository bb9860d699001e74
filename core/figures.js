// Figures that read the same in every language.

import { MINUTE_MS } from './calendar.js';

const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export const formatCount = (count) => grouped.format(count);

export const formatYen = (yen) => `${Math.round(yen) < 0 ? '−' : ''}¥${formatCount(Math.abs(yen))}`;

export const formatKm = (metres) => `${(metres / 1000).toFixed(1)} km`;

// Hours and minutes, as on the paper report: 19:05.
export function formatHoursMinutes(ms) {
  const minutes = Math.floor(ms / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
