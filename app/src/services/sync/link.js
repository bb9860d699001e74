// The logbook and the cloud as sync uses them: both report to the status as they go, and the
// logbook, which may be closed by then, is not touched once sync has stopped.

import { SECOND_MS } from '@andon/core/calendar';
import { StorageError } from './problems';
import { readProgress } from './status';

const ACKNOWLEDGED_WITHIN_MS = 10 * SECOND_MS;

export function linkLogbook(logbook, status, life) {
  async function access(start) {
    life.throwIfEnded();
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
export function linkCloud(cloud, status, life) {
  let timer;
  life.atEnd(() => clearTimeout(timer));
  return {
    ...cloud,
    async send(entries) {
      life.throwIfEnded();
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
