import { defineConfig } from '@playwright/test';

import { baseConfig, DEVICES } from './support/base-config';
import { LARGE_TEXT_PROJECT_NAME } from './support/large-text';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const deviceProjects = Object.entries(DEVICES).flatMap(([deviceName, device]) =>
  COLOR_SCHEMES.map((colorScheme) => ({
    name: `${deviceName}-${colorScheme}`,
    use: { ...device, colorScheme },
  })),
);

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  fullyParallel: true,
  workers: '75%',
  projects: [...deviceProjects, { name: LARGE_TEXT_PROJECT_NAME, use: DEVICES.phone }],
});
