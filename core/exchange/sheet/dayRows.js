// A file with a row per day: each row becomes a shift that is known only by its totals.

import { groupBy } from '../../lists.js';
import {
  MAX_DAY_YEN,
  MAX_DISTANCE_M,
  MAX_NOTE_LENGTH,
  MAX_RIDES_IN_DAY,
} from '../../vocabulary.js';
import { mapInSteps } from '../steps.js';
import { readCount, readMetres } from '../values.js';
import { importedId, importedShift, readDuty, refuseRepeats } from './importedShift.js';
import { readRevenueYen } from './revenue.js';
import { settleDates } from './rowDates.js';

// Null for a day off.
function readDay(entry) {
  const { row } = entry;
  const lumpRevenueYen = readRevenueYen(row);
  const lumpRides = row.readUpTo('rides', readCount, MAX_RIDES_IN_DAY) ?? 0;
  if (!lumpRevenueYen && !lumpRides) return null;

  if (lumpRevenueYen === null) return row.complain('missing_amount');
  if (!entry.isOwn && row.has('date')) return row.complain('missing_date');
  row.checkRevenue(lumpRevenueYen, MAX_DAY_YEN);
  const distanceM = row.readUpTo('km', readMetres, MAX_DISTANCE_M) ?? 0;
  const note = row.textUpTo('note', MAX_NOTE_LENGTH);
  return { ...entry, totals: { lumpRevenueYen, lumpRides, distanceM, note } };
}

function logsOfDate([date, days]) {
  refuseRepeats(days, ({ totals }) => `${totals.lumpRevenueYen} ${totals.lumpRides}`);
  return days.map(({ row, totals, isOwn }, n) => {
    if (n > 0 && !isOwn) row.complain('missing_date');
    const fields = row.has('depart') ? ['depart', 'return'] : ['start', 'end'];
    const duty = readDuty(row, date, ...fields);
    const shift = importedShift(importedId('day', date, n + 1), date, row, { ...totals, ...duty });
    return { shift, rides: [], breaks: [] };
  });
}

export function* readDayRows(entries, given, progressRange) {
  const days = (yield* mapInSteps(entries, readDay, progressRange)).filter(Boolean);
  return [...groupBy(settleDates(days, given), (day) => day.date)].flatMap(logsOfDate);
}
