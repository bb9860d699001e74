// Runs sync, the alert feed and the pool for as long as Firebase has this account signed in.
// Loaded with import() after the first screen, and Firebase with it.

import { MINUTE_MS } from '@andon/core/calendar';
import { coalesce } from '../services/coalesce';
import { onForeground, onNetworkChange } from '../services/device/wakeUps';
import * as cloud from '../services/firebase/cloud';
import { startSync } from '../services/sync/sync';
import { purgeOldTracks } from '../services/tracking/trackRetention';
import { followAlerts } from './alertStore';
import { exchangeWithPool } from './poolStore';
import { useShift } from './shiftStore';
import { useSync } from './syncStore';

export { cloud };

const POOL_RETRY_MS = 15 * MINUTE_MS;

function connect(logbook, recountUnsent) {
  const exchange = coalesce(async () => {
    // Secret mode may have been turned on from another phone, so the profile comes first.
    if (useSync.getState().profileKnown) await exchangeWithPool(logbook, cloud.pool);
  });
  const sync = startSync({
    logbook,
    cloud: cloud.recordsOf(logbook.userId),
    onStatus(status) {
      const justReached = status.profileKnown && !useSync.getState().profileKnown;
      useSync.setState({ ...status, ...(justReached && { profileFetched: true }) });
      recountUnsent();
      if (justReached) exchange();
    },
  });
  const retry = () => {
    sync.retry();
    exchange();
  };
  useSync.setState({ retry });

  const timer = setInterval(exchange, POOL_RETRY_MS);
  const stops = [
    followAlerts(cloud),
    onForeground(retry),
    onNetworkChange((connected) => connected && retry()),
    useShift.subscribe((now, before) => before.log && !now.log && exchange()),
  ];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
    return sync.stop();
  };
}

export function linkToCloud(logbook, recountUnsent) {
  let disconnect = null;
  const stopWatching = cloud.watchUserId((userId) => {
    disconnect?.();
    const sessionLost = userId !== logbook.userId;
    useSync.setState({ sessionLost });
    disconnect = sessionLost ? null : connect(logbook, recountUnsent);
  });
  // A track that could not be removed now is removed at the next launch or Return.
  const purge = () => purgeOldTracks(logbook, Date.now()).catch(() => {});
  purge();
  const stopPurging = useSync.subscribe((now, before) => {
    if (before.pending > 0 && now.pending === 0 && !useShift.getState().log) purge();
  });
  return () => {
    stopWatching();
    stopPurging();
    return disconnect?.();
  };
}
