// The current time for a screen, in steps of the given length.

import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@andon/core/calendar';
import { onForeground } from '../services/device/wakeUps';

const CHECKS_PER_STEP = 4;

export function useNow(stepMs = MINUTE_MS) {
  const subscribe = useCallback(
    (check) => {
      const timer = setInterval(check, stepMs / CHECKS_PER_STEP);
      const stopWatching = onForeground(check);
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}
