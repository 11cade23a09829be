import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services';

export function createNetworkStatus(): NetworkStatus {
  // The reachability test would contact a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // isConnected is null until the system has answered.
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
  });

  return {
    isOnline: () => isOnline,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
