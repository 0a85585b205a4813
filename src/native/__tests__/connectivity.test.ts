import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectNotifications(states) {
  const notifications = [];
  createConnectivity().subscribe(isConnected =>
    notifications.push(isConnected),
  );
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return notifications;
}

test('disables the reachability probe', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('is connected on a network that the system could not validate', () => {
  expect(
    collectNotifications([{isConnected: true, isInternetReachable: false}]),
  ).toEqual([true]);
});

test('is connected while the state is unknown', () => {
  expect(collectNotifications([{isConnected: null}])).toEqual([true]);
});

test('notifies only of changes', () => {
  const states = [false, false, true, true].map(isConnected => ({isConnected}));

  expect(collectNotifications(states)).toEqual([false, true]);
});

test('reports an expensive connection as metered', () => {
  const listener = jest.fn();
  createConnectivity().subscribeToMetering(listener);
  [{details: {isConnectionExpensive: true}}, {details: null}].forEach(
    NetInfo.addEventListener.mock.lastCall[0],
  );

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
