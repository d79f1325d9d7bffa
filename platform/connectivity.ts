import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@/lib/services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host on iOS. The feed must be the only host contacted.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not read as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
