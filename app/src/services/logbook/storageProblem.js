// Names the cause of a database error, so that the driver can be told what to do about it.

const CAUSES = [
  ['full', /disk is full|SQLITE_FULL|disk I\/O|quota|no space/i],
  // The last two are limits of expo-sqlite in a browser: one tab, and five databases.
  ['other_tab', /Access Handle|NoModificationAllowed|Invalid VFS state/i],
  ['too_many_accounts', /cannot create file|sqlite3_open_v2|unable to open database/i],
];

export const storageProblem = (error) =>
  CAUSES.find(([, pattern]) => pattern.test(String(error?.message)))?.[0] ?? 'unknown';
