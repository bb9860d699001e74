// Keeps the phone's logbook and the server's copy alike, for as long as the driver is signed in.
// docs/sync.md says what is promised.

import { SECOND_MS } from '@andon/core/calendar';
import { followCollection, followProfile } from './follow';
import { receiveSetAside } from './inbox';
import { createJob } from './job';
import { requeueFailed, sendPending } from './outbox';
import { StorageError, diagnose } from './problems';
import { repairShifts } from './repairs';
import { COLLECTIONS, beginRestore } from './restore';
import { createStatus, readProgress } from './status';

const SOURCE = 'sync';
const ACKNOWLEDGED_WITHIN_MS = 10 * SECOND_MS;

// The logbook as sync uses it: untouched once sync has stopped, and reporting after each write.
function guardLogbook(logbook, signal, status) {
  async function use(access) {
    if (signal.aborted) throw new Error('Sync has stopped.');
    return access().catch((cause) => {
      throw new StorageError('The logbook could not be used.', { cause });
    });
  }
  const read = (work) => use(() => logbook.read(work));
  return {
    read,
    async write(work) {
      await use(() => logbook.write(work, SOURCE));
      status.update(await read(readProgress));
    },
  };
}

// Offline, a write neither succeeds nor fails. Only its silence tells.
const timeWrites = (cloud, status) => ({
  ...cloud,
  send(entries) {
    const timer = setTimeout(() => status.setProblem('silence', 'offline'), ACKNOWLEDGED_WITHIN_MS);
    return cloud.send(entries).finally(() => {
      clearTimeout(timer);
      status.setProblem('silence', null);
    });
  },
});

// `onStatus` is also called whenever the number of unsent records may have changed through sync.
export function startSync({ onStatus, ...given }) {
  const life = new AbortController();
  const { signal } = life;
  const status = createStatus((current) => signal.aborted || onStatus(current));
  const logbook = guardLogbook(given.logbook, signal, status);
  const cloud = timeWrites(given.cloud, status);
  const link = { logbook, cloud, signal };

  // `work` is handed a function to call when it knows that it works again.
  function job(name, work) {
    const recovered = () => status.setProblem(name, null);
    async function onError(error) {
      const problem = await diagnose(error, cloud);
      status.setProblem(name, problem);
      if (problem === 'account_deleted') stop();
    }
    return createJob(() => work(recovered).then(recovered), { signal, onError });
  }

  const send = job('send', () => sendPending(logbook, cloud));
  const repair = job('repair', () => repairShifts(logbook, cloud));

  const secondTry = job('secondTry', async () => {
    await logbook.write(async (writer) => {
      await requeueFailed(writer);
      await receiveSetAside(writer);
    });
    send();
  });

  const followers = COLLECTIONS.map((collection) =>
    job(collection, (recovered) =>
      followCollection(link, collection, () => {
        recovered();
        repair();
      }),
    ),
  );

  const pull = job('pull', async () => {
    await beginRestore(logbook, cloud);
    for (const follow of followers) follow();
  });

  const watchProfile = job('profile', (recovered) =>
    followProfile(link, {
      onOffline: () => status.setProblem('profile', 'offline'),
      onSaved() {
        // The connection is back, so whatever it broke need not wait out its pause.
        if (status.isOffline()) for (const run of [pull, send, repair]) run();
        recovered();
        status.update({ profileSeen: true });
      },
    }),
  );

  const runAll = () => [secondTry, watchProfile, pull, repair].forEach((run) => run());

  const retry = job('retry', async () => {
    if (status.isOffline()) await cloud.reconnect();
    runAll();
  });

  const unsubscribe = given.logbook.subscribe(() => send());

  function stop() {
    unsubscribe();
    life.abort();
  }

  runAll();
  return { stop, retry };
}
