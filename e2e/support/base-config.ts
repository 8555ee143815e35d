import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './chromium-path';
import { SERVER_COMMANDS, WEB_URL } from './servers';

const isCi = Boolean(process.env.CI);

export const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 },
  phone: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
  tablet: { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 },
};

export const baseConfig = defineConfig({
  outputDir: '../test-results',
  globalSetup: require.resolve('./build-bundle'),
  forbidOnly: isCi,
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_URL,
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: SERVER_COMMANDS.map((server) => ({
    ...server,
    reuseExistingServer: !isCi,
    timeout: 180_000,
    // The default, SIGKILL, would leave the temporary database behind.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  })),
});
