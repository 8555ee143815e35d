import type { Network } from '@/services/network/network';

/** Follows the window's online and offline events, which NetInfo ignores in Chromium. */
export function createBrowserNetwork(): Network {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
