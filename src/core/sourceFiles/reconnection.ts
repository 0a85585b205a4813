import type {Connectivity, Unsubscribe} from '@core/platform';

/** Calls `listener` each time the phone goes from offline to online. */
export function subscribeToReconnection(
  connectivity: Connectivity,
  listener: () => void,
): Unsubscribe {
  let wasConnected = true;
  return connectivity.subscribe(isConnected => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected;
  });
}
