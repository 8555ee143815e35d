import { defineConfig } from '@playwright/test';

import { baseConfig, DEVICES } from './support/base-config';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  projects: Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      use: { ...device, colorScheme },
    })),
  ),
});
