// Which part of the app the driver is in.

import { createAccountStore } from './accountStore';
import { isSetUp, useSettings } from './profileStore';
import { useSession } from './sessionStore';
import { useShift } from './shiftStore';
import { useSync } from './syncStore';

const useImpatience = createAccountStore({ skipped: false });

export const workWithoutProfile = () => useImpatience.setState({ skipped: true });

// 'launching', 'failed', 'signedOut', 'fetching', 'setup' or 'working'.
export function useStage() {
  const status = useSession((state) => state.status);
  const signedIn = useSession((state) => state.account !== null);
  const setUp = useSettings(isSetUp);
  const fetched = useSync((state) => state.profileFetched);
  const busy = useShift((state) => !(fetched && setUp) && state.log !== null);
  const { skipped } = useImpatience();

  // Nearly always right, and it lets the navigator be built while the database opens.
  if (status === 'launching' && signedIn) return 'working';
  if (status !== 'open') return status;
  if (busy) return 'working';
  // Only the server can say that a driver is new: Setup would overwrite a profile not yet fetched.
  if (fetched) return setUp ? 'working' : 'setup';
  return skipped ? 'working' : 'fetching';
}
