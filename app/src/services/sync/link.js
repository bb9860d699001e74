// The logbook and the cloud as sync uses them: both report to the status as they go, and the
// logbook, which may be closed by then, is not touched once sync has stopped.

import { SECOND_MS } from '@andon/core/calendar';
import { StorageError } from './problems';
import { readProgress } from './status';

const ACKNOWLEDGED_WITHIN_MS = 10 * SECOND_MS;

export function linkLogbook(logbook, status, signal) {
  async function access(start) {
    if (signal.aborted) throw new Error('Sync has stopped.');
    return start().catch((cause) => {
      throw new StorageError('The logbook could not be used.', { cause });
    });
  }
  const read = (work) => access(() => logbook.read(work));
  return {
    read,
    async write(work) {
      await access(() => logbook.write(work, 'sync'));
      status.update(await read(readProgress));
    },
  };
}

// Offline, a write neither succeeds nor fails. Only its silence tells.
export function linkCloud(cloud, status, signal) {
  let timer;
  signal.addEventListener('abort', () => clearTimeout(timer));
  return {
    ...cloud,
    async send(entries) {
      if (signal.aborted) throw new Error('Sync has stopped.');
      timer = setTimeout(() => status.setProblem('silence', 'offline'), ACKNOWLEDGED_WITHIN_MS);
      try {
        await cloud.send(entries);
      } finally {
        clearTimeout(timer);
        status.setProblem('silence', null);
      }
    },
  };
}
