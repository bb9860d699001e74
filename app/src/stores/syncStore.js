// How far this phone and the cloud agree.

import { countUnsent } from '../services/sync/unsent';
import { createAccountStore } from './accountStore';
import { mirror } from './logbookStore';

export const useSync = createAccountStore({
  pending: 0,
  failed: 0,
  profileKnown: false,
  // Unlike profileKnown, this stays true when sync starts anew.
  profileFetched: false,
  restore: null,
  unreadable: 0,
  problem: null,
  // The records are all here, but Firebase no longer knows whose they are.
  sessionLost: false,
  retry: () => {},
});

export const followUnsent = (logbook) => mirror(logbook, useSync, countUnsent);
