// A ledger holds all that is published about one cell: { firstDate, lastDate, totals }. Packs are
// made from ledgers, so packing reads one document a cell however many keys have filled.

import { daysBetween } from '../calendar.js';
import { decodeEntries, encodeEntries, entryOf, mergeEntries, totalsOf } from './entries.js';
import { keyId } from './keys.js';

export const daysCovered = ({ firstDate, lastDate }) => daysBetween(firstDate, lastDate) + 1;

// The period that holds the dates and, if there is one, the earlier period.
export function widenPeriod(period, dates) {
  const all = [...dates, ...(period ? [period.firstDate, period.lastDate] : [])].sort();
  return { firstDate: all[0], lastDate: all.at(-1) };
}

// avgWaitMin is the mean time between pooled pickups under the key, not any driver's wait.
function pooledCellOf({ cell, hourFrom, fareSumYen, ...entry }, days) {
  const minutes = (entry.weekday === null ? days : Math.ceil(days / 7)) * entry.hourSpan * 60;
  return {
    ...entry,
    cellId: cell,
    hourBand: hourFrom,
    avgFareYen: Math.round(fareSumYen / entry.rides),
    avgWaitMin: minutes / entry.rides,
  };
}

// Adds one cell's ready tallies to its ledger, if it has one yet. Returns the new ledger, and the
// PooledCell records that changed as [id, record] pairs.
export function publishTallies(ledger, tallies) {
  const dates = tallies.flatMap((tally) => tally.shares.map((share) => share.since));
  const period = widenPeriod(ledger, dates);
  const days = daysCovered(period);
  const added = tallies.map(({ key, shares }) => entryOf(key, totalsOf(shares)));
  const entries = mergeEntries([...(ledger ? decodeEntries(ledger.totals) : []), ...added]);
  const changed = new Set(added.map(keyId));
  return {
    ledger: { ...period, totals: encodeEntries(entries) },
    pooledCells: entries
      .filter((entry) => changed.has(keyId(entry)))
      .map((entry) => [keyId(entry), pooledCellOf(entry, days)]),
  };
}
