// Ways to add up and group rides that analysis and suggestions share. A part is anything that has
// `rides`: a leg, a pool entry, or a total of either.

import { groupBy, sum } from '../lists.js';
import { totalsOf } from '../pool/entries.js';

export const ridesIn = (parts) => sum(parts, (part) => part.rides);

// The size of the part that the average ride is in.
export const typicalRidesIn = (parts) =>
  sum(parts, (part) => part.rides ** 2) / (ridesIn(parts) || 1);

export const eachHour = (valueAt) => Array.from({ length: 24 }, (_, hour) => valueAt(hour));

// An entry that spans several hours is spread evenly over them.
export function totalsByHour(entries) {
  const hours = eachHour(() => ({ rides: 0, fareSumYen: 0 }));
  for (const same of groupBy(entries, (entry) => entry.hourSpan * 24 + entry.hourFrom).values()) {
    const { hourFrom, hourSpan } = same[0];
    const { rides, fareSumYen } = totalsOf(same);
    for (const hour of hours.slice(hourFrom, hourFrom + hourSpan)) {
      hour.rides += rides / hourSpan;
      hour.fareSumYen += fareSumYen / hourSpan;
    }
  }
  return hours;
}

// One list for each cell and each of `methods`.
export function byMethodAndCell(parts, methods) {
  const byMethod = groupBy(parts, (part) => part.method);
  return methods.flatMap((method) => [
    ...groupBy(byMethod.get(method) ?? [], (part) => part.cell).values(),
  ]);
}
