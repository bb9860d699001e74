// Who is signed in, and the opening and closing of their logbook. The app starts from the
// stored account: losing the Firebase session never erases or blocks local records.

import { create } from 'zustand';
import { onNetworkChange } from '../services/device/wakeUps';
import {
  closeLogbook,
  openStoredLogbook,
  readStoredAccount,
  storeAccount,
} from '../services/logbook/accountLogbook';
import { storageProblem } from '../services/logbook/storageProblem';
import { emptyAccountStores } from './accountStore';
import { afterPaint } from './afterPaint';
import { expectFeed, loadDriverWeather } from './alertStore';
import { followHabit } from './habitStore';
import { currentLogbook, useLogbook } from './logbookStore';
import { followSettings, isSetUp, useSettings } from './profileStore';
import { dismissMessage } from './promptStore';
import { followDay, followShift, useDay } from './shiftStore';
import { followUnsent, useSync } from './syncStore';
import { followTracking } from './trackingStore';

// status is 'launching', 'signedOut', 'open' or 'failed'.
export const useSession = create(() => ({ status: 'launching', account: null, problem: null }));

// The main button works as soon as the logbook is open. All else waits for the day's figures too.
export function useLaunched() {
  const dayKnown = useDay(({ date }) => date !== null);
  return useSession(({ status }) => (status === 'open' ? dayKnown : status !== 'launching'));
}

// A driver often opens the app in order to press, and starting Firebase would hold that up.
const FIRST_PRESS_MS = 1000;

let stops = [];

// In a browser the cloud's code is a file of its own, which may have to wait for the network.
function linkWhenLoaded(logbook, recountUnsent) {
  let linked = false;
  async function link() {
    const loaded = await import('./cloudLink').catch(() => null);
    if (!loaded || linked || logbook !== currentLogbook()) return;
    linked = true;
    stops.push(loaded.linkToCloud(logbook, recountUnsent));
  }
  const delayMs = useSync.getState().profileFetched ? FIRST_PRESS_MS : 0;
  stops.push(afterPaint(link, delayMs), expectFeed(), onNetworkChange(link));
}

export async function launch() {
  if (useSession.getState().status === 'open') return;
  try {
    const account = await readStoredAccount();
    useSession.setState(account ? { account } : { status: 'signedOut' });
    if (!account) return;
    const logbook = await openStoredLogbook();
    useLogbook.setState({ logbook });
    await followSettings(logbook);
    useSync.setState({ profileFetched: isSetUp(useSettings.getState()) });
    await followShift(logbook);
    stops.push(followHabit(logbook), followTracking(logbook));
    useSession.setState({ status: 'open' });
    stops.push(await followDay(logbook));
    await loadDriverWeather(logbook);
    linkWhenLoaded(logbook, await followUnsent(logbook));
  } catch (error) {
    useSession.setState({ status: 'failed', problem: storageProblem(error) });
  }
}

export async function closeSession() {
  const logbook = currentLogbook();
  await storeAccount(null);
  await Promise.all(stops.map((stop) => stop()));
  stops = [];
  if (logbook) await closeLogbook(logbook);
  useSession.setState({ status: 'signedOut', account: null });
  emptyAccountStores();
  // Its Undo would write this account's record into the next one's logbook.
  dismissMessage();
}
