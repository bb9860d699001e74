// What sync tells the app: part of it read from the database, part known only to this run.

import { countUnreadable } from './inbox';
import { worstOf } from './problems';
import { readRestore } from './restore';
import { countUnsent } from './unsent';

export const readProgress = async (reader) => ({
  restore: await readRestore(reader),
  unreadable: await countUnreadable(reader),
  failed: (await countUnsent(reader)).failed,
  setUp: (await reader.get('profile', 'createdAt')) !== null,
});

export function createStatus(onStatus) {
  const facts = { restore: null, unreadable: 0, failed: 0, setUp: false, profileSeen: false };
  const problems = new Map();

  function update(news) {
    const { restore, unreadable, failed, setUp, profileSeen } = Object.assign(facts, news);
    onStatus({
      // That there was no profile at an earlier launch does not show that there is none now.
      profileKnown: restore !== null && (profileSeen || setUp),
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
