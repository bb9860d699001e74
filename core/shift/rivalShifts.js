// Two phones that worked apart can leave two shifts active, or a ride or break that nobody can
// end any more. The latest shift goes on; everything else is ended at its last press and flagged.

import { isRepair, stampRepair } from '../records/versions.js';
import { lastPressAt, openBreak, openRide } from './shiftLog.js';

// Takes logs in order of departure. Returns whole records with their versions, to store as they are.
export function endRivals(logs, deviceId) {
  const running = logs.findLast((log) => log.shift.status === 'active');
  const goingOn = running ? [running.shift, openRide(running), openBreak(running)] : [];
  const repairs = { shifts: [], rides: [], breaks: [] };

  function end(collection, record, endAt, fields) {
    if (goingOn.includes(record)) return;
    repairs[collection].push(stampRepair({ ...record, ...fields }, endAt, deviceId));
  }

  for (const log of logs) {
    const { shift, rides, breaks } = log;
    const lastAt = lastPressAt(log);

    // A shift that was closed here is closed again when later presses of it turn up.
    if (shift.status === 'active' || (shift.returnAt < lastAt && isRepair(shift))) {
      end('shifts', shift, lastAt, { status: 'closed', returnAt: lastAt, needsReview: true });
    }
    rides.forEach((ride, n) => {
      const offAt = rides[n + 1]?.onAt ?? lastAt;
      if (ride.offAt === null) end('rides', ride, offAt, { offAt, needsReview: true });
    });
    breaks.forEach((rest, n) => {
      if (rest.endAt !== null) return;
      const nextRide = rides.find((ride) => ride.onAt >= rest.startAt);
      const endAt = Math.min(nextRide?.onAt ?? lastAt, breaks[n + 1]?.startAt ?? lastAt);
      end('breaks', rest, endAt, { endAt });
    });
  }
  return repairs;
}
