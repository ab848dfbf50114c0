import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetworkMonitor } from './expoNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reports the initial state %j as isOnline %s', async (state, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  const isOnline = await new Promise((resolve) => expoNetworkMonitor.subscribe(resolve));

  expect(isOnline).toBe(expectedIsOnline);
});

it('drops an initial state that arrives after a change', async () => {
  const initialState = Promise.resolve({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockImplementationOnce((listener) => {
    listener({ isConnected: true });
    return { remove: jest.fn() };
  });
  const statuses: boolean[] = [];

  expoNetworkMonitor.subscribe((isOnline) => statuses.push(isOnline));
  await initialState;

  expect(statuses).toEqual([true]);
});
