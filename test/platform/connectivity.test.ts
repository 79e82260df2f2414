import { addEventListener, configure, fetch as fetchNetworkState } from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/platform/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

test('switches off the reachability probe', () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('treats isConnected %s as online %s', async (isConnected, expected) => {
  fetchNetworkState.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createConnectivity().isOnline()).toBe(expected);
});

test('reports a lost connection to subscribers', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
