// The few documents that every phone reads, each { builtAt, days, totals }. However much has been
// published they stay within a fixed size, because thin entries are folded into coarser ones.

import { chunks, sum } from '../lists.js';
import { decodeEntries, encodeEntries, entryOf, mergeEntries } from './entries.js';
import { coarserKey } from './keys.js';
import { daysCovered, widenPeriod } from './ledger.js';

export const MAX_PACKS = 5;
const ENTRIES_PER_PACK = 10_000;
const MAX_ENTRIES = MAX_PACKS * ENTRIES_PER_PACK;
const FLOOR_GROWTH = 1.25;

function foldSpan(entries, hourSpan, floor) {
  const isThin = (entry) => entry.hourSpan === hourSpan && entry.rides < floor;
  if (!entries.some(isThin)) return entries;
  return mergeEntries(
    entries.map((entry) => (isThin(entry) ? entryOf(coarserKey(entry), entry) : entry)),
  );
}

// An hour with fewer than `floor` rides joins its four hours, and those, if still thin, their day.
const foldCell = (entries, floor) => foldSpan(foldSpan(entries, 1, floor), 4, floor);

// Only a pool far wider than Tokyo is too large when fully folded. It loses its quietest places.
const busiest = (entries) =>
  entries.length > MAX_ENTRIES
    ? entries.sort((a, b) => b.rides - a.rides).slice(0, MAX_ENTRIES)
    : entries;

// Takes ledgers one at a time, so that the server never holds much more than the packs will.
export function createPacker() {
  let cells = [];
  let floor = 1;
  let period = null;

  const entryCount = () => sum(cells, (entries) => entries.length);

  function shrink() {
    while (entryCount() > MAX_ENTRIES && cells.some((entries) => entries.some(coarserKey))) {
      floor = Math.ceil(floor * FLOOR_GROWTH);
      cells = cells.map((entries) => foldCell(entries, floor));
    }
  }

  return {
    add(ledger) {
      period = widenPeriod(period, [ledger.firstDate, ledger.lastDate]);
      cells.push(foldCell(decodeEntries(ledger.totals), floor));
      if (entryCount() > 2 * MAX_ENTRIES) shrink();
    },

    finish(builtAt) {
      shrink();
      const entries = busiest(cells.flat());
      return chunks(entries, ENTRIES_PER_PACK).map((pack) => ({
        builtAt,
        days: daysCovered(period),
        totals: encodeEntries(pack),
      }));
    },
  };
}

// The pool as a phone holds it. There are no packs until something is published.
export const unpackPool = (packs) => ({
  builtAt: packs[0]?.builtAt ?? 0,
  days: packs[0]?.days ?? 1,
  entries: packs.flatMap((pack) => decodeEntries(pack.totals)),
});
