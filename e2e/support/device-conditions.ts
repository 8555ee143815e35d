import type { Page } from '@playwright/test';

import type { PreviewSettings } from '@dev/stand-ins/preview-settings';

/** Makes every later write to storage or to a file fail. */
export async function simulateFullDisk(page: Page) {
  await page.evaluate(() => {
    const error = new DOMException('Storage quota exceeded', 'QuotaExceededError');
    Cache.prototype.put = () => Promise.reject(error);
    Storage.prototype.setItem = () => {
      throw error;
    };
  });
}

export async function setPreviewSetting<Key extends keyof PreviewSettings>(
  page: Page,
  key: Key,
  value: PreviewSettings[Key],
) {
  await page.evaluate((setting) => localStorage.setItem(setting.key, setting.value), {
    key,
    value,
  });
}
