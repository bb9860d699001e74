// The shift behind rows of a driver's own file. Ids come from the content, so the same day has
// the same id however the file was saved, and on whichever phone it is imported.

import { instantOn, startOfDate } from '../../calendar.js';
import { newShift } from '../../records/blanks.js';
import { MAX_NAME_LENGTH } from '../../vocabulary.js';
import { endAfter, readTime } from '../times.js';

export const importedId = (...parts) => ['import', ...parts].join('-');

// Null unless the row has both times: a closed shift has either both or only its date.
export function readDuty(row, date, departField, returnField) {
  const [depart, back] = [row.read(departField, readTime), row.read(returnField, readTime)];
  if (!depart || !back) return null;
  const departAt = instantOn(date, depart.minutes);
  return { departAt, returnAt: endAfter(departAt, back.minutes) };
}

export const importedShift = (id, date, row, fields) =>
  newShift({
    id,
    reportId: id,
    departAt: startOfDate(date),
    carNumber: row.textUpTo('carNumber', MAX_NAME_LENGTH),
    manual: true,
    ...fields,
  });

// A row that was pasted twice would count twice.
export function refuseRepeats(entries, keyOf) {
  const seen = new Map();
  for (const entry of entries) {
    const key = keyOf(entry);
    if (seen.has(key)) entry.row.complain('repeated_row', null, { otherRow: seen.get(key) });
    else seen.set(key, entry.row.number);
  }
}
