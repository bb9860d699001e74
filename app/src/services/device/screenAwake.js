// Keeps the screen on until the returned function is called. A browser may refuse.

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './wakeUps';

export function keepScreenAwake() {
  const activate = () => activateKeepAwakeAsync().catch(() => {});
  activate();
  // A browser lets go of its wake lock whenever the tab is hidden.
  const stopWatching = onForeground(activate);
  return () => {
    stopWatching();
    deactivateKeepAwake().catch(() => {});
  };
}
