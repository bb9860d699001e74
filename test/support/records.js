// Short ways to write shifts and rides in tests.

import { MINUTE_MS } from '@andon/core/calendar';
import { newBreak, newRide, newShift } from '@andon/core/records/blanks';

// '2026-01-31 08:00' in Japan, as an instant.
export const japanTime = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

// Times in `rides` and `breaks` are minutes after the departure.
export function shiftLog({ id = 'shift', depart, minutes, rides = [], breaks = [], ...fields }) {
  const departAt = japanTime(depart);
  const after = (offset) => (offset === undefined ? null : departAt + offset * MINUTE_MS);
  return {
    shift: newShift({
      id,
      userId: 'driver',
      reportId: `${id}-report`,
      status: minutes === undefined ? 'active' : 'closed',
      departAt,
      returnAt: after(minutes),
      ...fields,
    }),
    rides: rides.map(({ on, off, ...ride }, n) =>
      newRide({ id: `${id}-ride-${n}`, shiftId: id, onAt: after(on), offAt: after(off), ...ride }),
    ),
    breaks: breaks.map(({ start, end, ...rest }, n) =>
      newBreak({
        id: `${id}-break-${n}`,
        shiftId: id,
        startAt: after(start),
        endAt: after(end),
        ...rest,
      }),
    ),
  };
}
