import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { networkService } from './networkService';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function createSubscription(initialState) {
  const listener = jest.fn();
  const removeNativeListener = jest.fn();
  getNetworkStateAsync.mockResolvedValue(initialState);
  addNetworkStateListener.mockReturnValue({ remove: removeNativeListener });
  const unsubscribe = networkService.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { listener, emitState, unsubscribe, removeNativeListener };
}

it.each([
  [false, { type: 'NONE', isConnected: false, isInternetReachable: false }],
  [true, { type: 'WIFI', isConnected: true, isInternetReachable: true }],
  [true, { type: 'WIFI', isConnected: true, isInternetReachable: false }],
  [true, { type: 'UNKNOWN', isConnected: false, isInternetReachable: false }],
  [true, {}],
])('reports isOnline %s for the state %j', async (expectedIsOnline, state) => {
  const { listener } = createSubscription(state);

  await flushPromises();

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

it('reports each change', async () => {
  const { listener, emitState } = createSubscription({ type: 'WIFI' });
  await flushPromises();

  emitState({ type: 'NONE' });
  emitState({ type: 'CELLULAR' });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { listener, emitState } = createSubscription({ type: 'NONE' });

  emitState({ type: 'WIFI' });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribe', async () => {
  const { listener, unsubscribe, removeNativeListener } = createSubscription({ type: 'WIFI' });

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
  expect(removeNativeListener).toHaveBeenCalled();
});
