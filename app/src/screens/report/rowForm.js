// What the ride form and the break form share: placing typed times, and naming a clash.

import { clockOf, dateOf } from '@andon/core/calendar';
import { rowClash } from '@andon/core/report/clashes';
import { spanInShift } from '@andon/core/report/typedTimes';
import { formatDate, t } from '../../i18n';

export const clockText = (instant) => (instant ? clockOf(instant) : '');

// Shows the clash above Save. Returns false, as a save that did not happen.
export function refuse(form, { code, from, to, number }) {
  const details = {
    from: clockText(from),
    to: clockText(to),
    number,
    date: formatDate(dateOf(from ?? to)),
  };
  form.setError('root', { message: t(`report.clashes.${code}`, details) });
  return false;
}

// { from, to } for the typed times, or false when they clash. Times that the driver left
// alone are not judged, so that an old overlap never stops a fare from being corrected.
export function settleTimes(form, logs, { id, shiftId, typed, recorded }) {
  const now = Date.now();
  const { shift } = logs.find((log) => log.shift.id === shiftId);
  const span = spanInShift(shift, typed, recorded, now);
  const moved = span.from !== recorded.from || span.to !== recorded.to;
  const clash = moved && rowClash(logs, { id, shiftId, ...span }, now);
  return clash ? refuse(form, clash) : span;
}
