import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
// The stand-in scanner's field is not part of the app.
const INPUT_SELECTORS = ['input:not([aria-label="Simulated barcode"])', 'textarea'];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  ...INPUT_SELECTORS,
].join(', ');

export async function findSeriousViolations(page: Page) {
  // Legacy mode skips cross-origin frames, which the app has none of, and saves opening a page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Describes each displayed control that is narrower or shorter than MIN_TOUCH_SIZE. */
export function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map((control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
      MIN_TOUCH_SIZE,
    );
}
