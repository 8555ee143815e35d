import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app';
import { loadLibrary } from '@/store/load-library';
import { type LibrarySeed, seedStorage } from '@dev/sample-library/library-seed';

import { NOW } from './builders/change-context';
import { advanceTime, PHONE_SIZE, resizeWindow } from './device-events';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';

export interface RenderOptions extends LibrarySeed {
  services?: FakeServices;
  isPro?: boolean;
  now?: Date;
  windowSize?: typeof PHONE_SIZE;
}

/** Launches the whole app on fake services and fake timers, with the given records stored. */
export async function renderApp({
  services = createFakeServices(),
  isPro = false,
  now = NOW,
  windowSize = PHONE_SIZE,
  ...seed
}: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  await resizeWindow(windowSize);
  seedStorage(services.storage, seed);
  if (isPro) services.billing.grantPro();

  async function launchApp() {
    await renderAsync(<App services={services} />);
    await advanceTime(0);
  }

  /** Kills the app, and launches it again after `downtimeMs` on the same storage and files. */
  async function restartApp(downtimeMs = 0) {
    await screen.unmountAsync();
    jest.setSystemTime(Date.now() + downtimeMs);
    await launchApp();
  }

  await launchApp();
  return {
    user: userEvent.setup(),
    services,
    restartApp,
    /** Reads storage, not the store, so an assertion on it shows that the change was saved. */
    readLibrary: () => loadLibrary(services.storage),
  };
}
