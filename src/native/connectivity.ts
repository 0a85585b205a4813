import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@core/platform';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe requests a Google host, which is unreachable
  // from mainland China. For that reason `isInternetReachable` is unused too.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // null means unknown, and a request may then succeed.
        const isConnected = state.isConnected ?? true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
    subscribeToMetering: listener =>
      NetInfo.addEventListener(({details}) =>
        listener(details?.isConnectionExpensive ?? false),
      ),
  };
}
