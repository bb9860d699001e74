// Listens to the operator's alerts and weather.

import { readFeed } from '@andon/core/alerts/feed';
import { DAY_MS, MINUTE_MS } from '@andon/core/calendar';
import { Timestamp, and, collection, onSnapshot, or, query, where } from 'firebase/firestore';

// A listener is billed for its whole result at each start. So it leaves out what has expired and
// the rest of a long timetable, and is renewed well before its day runs out.
const LOOK_AHEAD_MS = DAY_MS;
const RENEW_AFTER_MS = LOOK_AHEAD_MS / 2;
const RETRY_AFTER_MS = MINUTE_MS;

// Firestore compares a value only with its own type, and a time may be stored as either.
function comingAlerts(firestore, now) {
  const storedAs = (type) =>
    and(where('expiresAt', '>', type(now)), where('startsAt', '<', type(now + LOOK_AHEAD_MS)));
  return query(
    collection(firestore, 'alerts'),
    or(storedAs(Timestamp.fromMillis), storedAs(Number)),
  );
}

const recordOf = (document) => ({ ...document.data(), id: document.id });

export function subscribeAlerts(firestore, onFeed) {
  let stopListening;
  let timer;

  function listenAgainIn(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(listen, delayMs);
  }

  function listen() {
    stopListening?.();
    listenAgainIn(RENEW_AFTER_MS);
    stopListening = onSnapshot(
      comingAlerts(firestore, Date.now()),
      { includeMetadataChanges: true },
      ({ docs, metadata }) =>
        onFeed({ confirmed: !metadata.fromCache, ...readFeed(docs.map(recordOf)) }),
      // Firestore reconnects by itself, but never restarts a listener that was refused.
      () => {
        listenAgainIn(RETRY_AFTER_MS);
        onFeed({ confirmed: false, alerts: [], weather: null });
      },
    );
  }

  listen();
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
