import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoNetwork } from '../netinfo-network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it('disables the reachability request', () => {
  createNetInfoNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const network = createNetInfoNetwork();

  emitState(isConnected);

  expect(network.isOnline()).toBe(expected);
});

it('notifies subscribers of changes only', () => {
  const listener = jest.fn();
  createNetInfoNetwork().subscribe(listener);

  emitState(true);
  emitState(false);
  emitState(false);

  expect(listener.mock.calls).toEqual([[false]]);
});
