// Work that runs one at a time, once more if it was asked for meanwhile, and again after a
// growing pause when it fails.

import { MINUTE_MS, SECOND_MS } from '@andon/core/calendar';

const FIRST_PAUSE_MS = 5 * SECOND_MS;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

// Returns the function that asks for a run. Work that never ends, such as listening, says that it
// is well again by calling the function that it is handed.
export function createJob(work, { life, onError, onWell }) {
  let wanted = false;
  let running = false;
  let failures = 0;
  let timer;

  function well() {
    failures = 0;
    onWell();
  }

  async function run() {
    wanted = true;
    if (running) return;
    running = true;
    clearTimeout(timer);
    while (wanted && !life.ended) {
      wanted = false;
      try {
        await work(well);
        well();
      } catch (error) {
        failures += 1;
        if (!life.ended) await onError(error);
      }
    }
    running = false;
    if (failures > 0 && !life.ended) {
      timer = setTimeout(run, Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS));
    }
  }

  life.atEnd(() => clearTimeout(timer));
  return run;
}
