import { addEventListener, configure, fetch as fetchNetworkState } from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability probe calls a Google server.
  configure({ reachabilityShouldRun: () => false });

  // `isConnected` is null while the state is unknown. A request is then worth trying.
  return {
    isOnline: async () => (await fetchNetworkState()).isConnected !== false,
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
