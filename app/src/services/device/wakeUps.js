// The moments worth trying again at: the app comes to the front, or the network returns.

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

// Only a hint: nothing but an acknowledged write proves a connection.
export function onNetworkChange(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
  return () => subscription.remove();
}
