import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../network';

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google URL on iOS to compute isInternetReachable, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown; a request is then worth attempting.
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
