/** Runs the real Bugsnag client on mocked native modules. Import this before the crash reporter. */
import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn() }));
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => 'digest' }));

export const BUGSNAG_API_KEY = '0'.repeat(32);

/** Replaces `fetch`, and returns a function that lists the JSON bodies that were sent through it. */
export function interceptBugsnagRequests() {
  const fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
  global.fetch = fetchMock;
  return async function listSentBodies() {
    await waitForPendingPromises();
    return fetchMock.mock.calls.map(([, { body }]) => JSON.parse(body));
  };
}
