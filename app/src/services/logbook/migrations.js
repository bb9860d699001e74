// The database's schema. A released step never changes: a change is a new step at the end.

import { inTransaction } from './transaction';

const STEPS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     parentId TEXT,
     at INTEGER,
     active INTEGER NOT NULL,
     unfinished INTEGER NOT NULL,
     savedAt INTEGER NOT NULL,
     syncState TEXT NOT NULL CHECK (syncState IN ('pending', 'failed', 'synced')),
     body TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE INDEX records_by_time ON records (collection, at, parentId);
   CREATE INDEX records_by_parent ON records (collection, parentId);
   CREATE INDEX records_active ON records (active) WHERE active = 1;
   CREATE INDEX records_unfinished ON records (unfinished) WHERE unfinished = 1;
   CREATE INDEX records_unsent ON records (syncState) WHERE syncState != 'synced';
   CREATE TABLE unreadable (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE TABLE local (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export async function migrate(database) {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  for (let step = version; step < STEPS.length; step += 1) {
    await inTransaction(database, () =>
      database.execAsync(`${STEPS[step]} PRAGMA user_version = ${step + 1};`),
    );
  }
}
