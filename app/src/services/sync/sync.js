// Keeps the phone's logbook and the server's copy alike, for as long as the driver is signed in.
// docs/sync.md says what is promised.

import { LOG_COLLECTIONS } from '@andon/core/shift/shiftLog';
import { followCollection, followProfile } from './follow';
import { receiveSetAside } from './inbox';
import { createJob } from './job';
import { createLifetime } from './lifetime';
import { linkCloud, linkLogbook } from './link';
import { requeueFailed, sendPending } from './outbox';
import { diagnose } from './problems';
import { repairShifts } from './repairs';
import { COLLECTIONS, beginRestore } from './restore';
import { createStatus } from './status';

// `onStatus` is also called after each acknowledgement, which the logbook's listeners do not hear.
export function startSync({ onStatus, ...given }) {
  const life = createLifetime();
  const status = createStatus((current) => life.ended || onStatus(current));
  const logbook = linkLogbook(given.logbook, status, life);
  const cloud = linkCloud(given.cloud, status, life);
  const link = { logbook, cloud, life };

  const job = (name, work) =>
    createJob(work, {
      life,
      onWell: () => status.setProblem(name, null),
      async onError(error) {
        const problem = await diagnose(error, cloud);
        status.setProblem(name, problem);
        if (problem === 'account_deleted') life.end();
      },
    });

  const send = job('send', () => sendPending(link));
  const repair = job('repair', () => repairShifts(link));

  const takeUpAgain = job('takeUpAgain', async () => {
    await logbook.write(async (writer) => {
      await requeueFailed(writer);
      await receiveSetAside(writer);
    });
    send();
  });

  const followers = COLLECTIONS.map((collection) =>
    job(collection, (well) =>
      followCollection(link, collection, () => {
        well();
        if (LOG_COLLECTIONS.includes(collection)) repair();
      }),
    ),
  );

  const pull = job('pull', async () => {
    await beginRestore(link);
    for (const follow of followers) follow();
  });

  const watchProfile = job('profile', (well) =>
    followProfile(link, {
      onOffline: () => status.setProblem('profile', 'offline'),
      onSaved() {
        // The connection is back, so whatever it broke need not wait out its pause.
        if (status.isOffline()) for (const run of [pull, send, repair]) run();
        well();
        status.update({ profileSeen: true });
      },
    }),
  );

  function runAll() {
    for (const run of [takeUpAgain, watchProfile, pull, repair]) run();
  }

  const retry = job('retry', async () => {
    if (status.isOffline()) await cloud.reconnect();
    runAll();
  });

  life.atEnd(given.logbook.subscribe(send));
  runAll();
  return { stop: life.end, retry };
}
