// What sync tells the app: part of it read from the database, part known only to this run.

import { countUnreadable } from './inbox';
import { worstOf } from './problems';
import { readRestore } from './restore';
import { countUnsent } from './unsent';

export const readProgress = async (reader) => ({
  restore: await readRestore(reader),
  unreadable: await countUnreadable(reader),
  failed: (await countUnsent(reader)).failed,
});

export function createStatus(onStatus) {
  const facts = { restore: null, unreadable: 0, failed: 0, profileSeen: false };
  const problems = new Map();

  function update(news) {
    const { restore, unreadable, failed, profileSeen } = Object.assign(facts, news);
    onStatus({
      // What an earlier launch saw does not count: another phone may have changed it since.
      profileKnown: restore !== null && profileSeen,
      restore: restore?.waiting.length ? { done: restore.done, total: restore.total } : null,
      unreadable,
      problem: worstOf([...problems.values(), failed > 0 ? 'refused' : null]),
    });
  }

  return {
    update,
    setProblem(source, problem) {
      if ((problems.get(source) ?? null) === problem) return;
      problems.set(source, problem);
      update({});
    },
    isOffline: () => [...problems.values()].includes('offline'),
  };
}
