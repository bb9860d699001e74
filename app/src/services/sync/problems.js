// Sorts what goes wrong in sync into the few problems that the driver is told about.

// Firestore's answers that sending the same thing again at once would not change.
const REFUSALS = [
  'permission-denied',
  'unauthenticated',
  'invalid-argument',
  'failed-precondition',
];

const WORST_FIRST = ['account_deleted', 'storage', 'refused', 'offline'];

export class StorageError extends Error {}

export const isRefusal = (error) => REFUSALS.includes(error.code);

export async function diagnose(error, cloud) {
  if (error instanceof StorageError) return 'storage';
  if (!isRefusal(error)) return 'offline';
  // With an expired session this question is refused too.
  return (await cloud.isAccountDeleted().catch(() => false)) ? 'account_deleted' : 'refused';
}

export const worstOf = (problems) =>
  WORST_FIRST.find((problem) => problems.includes(problem)) ?? null;
