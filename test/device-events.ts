import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

import type { FakeServices } from './fakes/create-fake-services';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_LANDSCAPE_SIZE = { width: 1180, height: 820 };
export const TABLET_PORTRAIT_SIZE = { width: 820, height: 1180 };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_eventType, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Advances the fake clock and runs the timers that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app to the background for `durationMs`, during which no timer runs, and returns. */
export async function suspendApp(durationMs: number) {
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
}

export async function resizeWindow(size: typeof PHONE_SIZE) {
  const window = { ...size, scale: 3, fontScale: 1 };
  await act(async () => Dimensions.set({ window, screen: window }));
}

/** Changes the reported connectivity, and whether requests reach the server. */
export async function setOnline({ network, server }: FakeServices, isOnline: boolean) {
  await act(async () => {
    server.setNetworkCondition(isOnline ? 'online' : 'unreachable');
    network.setOnline(isOnline);
  });
  await advanceTime(0);
}

/** Makes the store report that Pro is no longer owned, which starts the grace period. */
export async function refundPro({ billing }: FakeServices) {
  await act(async () => billing.refusePro());
}
