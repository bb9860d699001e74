// Which part of the app the driver is in.

import { createAccountStore } from './accountStore';
import { useSettings } from './profileStore';
import { useSession } from './sessionStore';
import { useShift } from './shiftStore';
import { useSync } from './syncStore';

const useImpatience = createAccountStore({ skipped: false });

export const workWithoutProfile = () => useImpatience.setState({ skipped: true });

// 'launching', 'failed', 'signedOut', 'fetching', 'setup' or 'working'.
export function useStage() {
  const status = useSession((state) => state.status);
  const setUp = useSettings((state) => state.profile.createdAt !== null);
  const onDuty = useShift((state) => !setUp && state.log !== null);
  const profileKnown = useSync((state) => !setUp && state.profileKnown);
  const { skipped } = useImpatience();

  if (status !== 'open') return status;
  if (setUp || onDuty) return 'working';
  // Only the server can say that a driver is new: Setup would overwrite a profile not yet fetched.
  if (profileKnown) return 'setup';
  return skipped ? 'working' : 'fetching';
}
