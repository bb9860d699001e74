// Lists of pool entries: adding them up, and writing them as compact text.

import { groupBy, sum } from '../lists.js';
import { entryAt, slotOf } from './keys.js';

export const totalsOf = (parts) => ({
  rides: sum(parts, (part) => part.rides),
  fareSumYen: sum(parts, (part) => part.fareSumYen),
});

export const entryOf = (key, { rides, fareSumYen }) =>
  entryAt(key.cell, slotOf(key), rides, fareSumYen);

// Adds up one cell's entries, so that each key has one.
export const mergeEntries = (entries) =>
  [...groupBy(entries, slotOf).values()].map((same) => entryOf(same[0], totalsOf(same)));

// JSON of the form [[cell, [slot, rides, fareSumYen, slot, …]], …].
export function encodeEntries(entries) {
  const cells = new Map();
  for (const entry of entries) {
    if (!cells.has(entry.cell)) cells.set(entry.cell, []);
    cells.get(entry.cell).push(slotOf(entry), entry.rides, entry.fareSumYen);
  }
  return JSON.stringify([...cells]);
}

export function decodeEntries(text) {
  const entries = [];
  for (const [cell, numbers] of JSON.parse(text)) {
    for (let at = 0; at < numbers.length; at += 3) {
      entries.push(entryAt(cell, numbers[at], numbers[at + 1], numbers[at + 2]));
    }
  }
  return entries;
}
