// Ways to add up and group rides that analysis and suggestions share. A part is anything that has
// `rides`: a leg, a pool entry, or a total of either.

import { sum } from '../lists.js';
import { HOUR_SPANS } from '../pool/keys.js';

export const ridesIn = (parts) => sum(parts, (part) => part.rides);

// The size of the part that the average ride is in.
export const typicalRidesIn = (parts) =>
  sum(parts, (part) => part.rides ** 2) / (ridesIn(parts) || 1);

export const eachHour = (valueAt) => Array.from({ length: 24 }, (_, hour) => valueAt(hour));

// A value for each span of hours that a pool entry can cover, read as table[hourSpan][hourFrom].
export const eachSpan = (valueOver) =>
  Object.fromEntries(HOUR_SPANS.map((span) => [span, eachHour((from) => valueOver(from, span))]));

// An entry that spans several hours is spread evenly over them.
export function totalsByHour(entries) {
  const spans = [];
  entries.forEach(({ hourFrom, hourSpan, rides, fareSumYen }) => {
    const span = (spans[hourSpan * 24 + hourFrom] ??= { hourFrom, hourSpan, rides: 0, yen: 0 });
    span.rides += rides;
    span.yen += fareSumYen;
  });
  const hours = eachHour(() => ({ rides: 0, fareSumYen: 0 }));
  spans.forEach(({ hourFrom, hourSpan, rides, yen }) => {
    for (const hour of hours.slice(hourFrom, hourFrom + hourSpan)) {
      hour.rides += rides / hourSpan;
      hour.fareSumYen += yen / hourSpan;
    }
  });
  return hours;
}
