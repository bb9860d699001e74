// Work that runs one at a time, once more if it was asked for meanwhile, and again after a
// growing pause when it fails.

import { MINUTE_MS, SECOND_MS } from '@andon/core/calendar';
import { coalesce } from '../coalesce';

const FIRST_PAUSE_MS = 5 * SECOND_MS;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

// Returns the function that asks for a run. Work that never ends, such as listening, says that it
// is well again by calling the function that it is handed.
export function createJob(work, { life, onError, onWell }) {
  let failures = 0;
  let timer;

  function well() {
    failures = 0;
    onWell();
  }

  const run = coalesce(async () => {
    clearTimeout(timer);
    if (life.ended) return;
    try {
      await work(well);
      well();
    } catch (error) {
      const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
      failures += 1;
      if (!life.ended) await onError(error);
      if (!life.ended) timer = setTimeout(run, pauseMs);
    }
  });

  life.atEnd(() => clearTimeout(timer));
  return run;
}
