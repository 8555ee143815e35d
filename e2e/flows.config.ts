import { defineConfig } from '@playwright/test';

import { baseConfig, DEVICES } from './support/base-config';

export default defineConfig(baseConfig, {
  testDir: 'flows',
  use: { viewport: DEVICES.phone.viewport },
});
