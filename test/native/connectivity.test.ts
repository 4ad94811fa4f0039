import { expect, test, vi } from 'vitest';
import { createConnectivity } from '../../src/native/connectivity';

test('probes our own backend', () => {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn() };
  createConnectivity(netInfo, 'https://api.example');
  expect(netInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%o is online: %s', (state, expected) => {
  const netInfo = { configure: vi.fn(), addEventListener: listener => listener(state) };
  expect(createConnectivity(netInfo, 'https://api.example').isOnline()).toBe(expected);
});
