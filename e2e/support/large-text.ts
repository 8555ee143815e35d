import type { Page } from '@playwright/test';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

export const LARGE_TEXT_PROJECT_NAME = 'large-text';

// Covers and shared images keep their size on a phone. `data-enlarged` prevents scaling twice.
const TEXT_SELECTOR =
  '[dir="auto"]:not([data-enlarged], [aria-hidden="true"], [aria-hidden="true"] *, [role="img"] *)';

/**
 * Imitates the system's text size, which a browser lacks. The DOM does not show which texts limit
 * their scaling, so this uses the largest scale that applies to all of them.
 */
export async function enlargeText(page: Page) {
  await page.locator(TEXT_SELECTOR).evaluateAll((texts: HTMLElement[], scale) => {
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      text.dataset.enlarged = 'true';
    }
  }, MAX_COMPACT_FONT_SCALE);
}
