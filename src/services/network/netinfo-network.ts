import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

export function createNetInfoNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default reachability check polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected ?? true;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
