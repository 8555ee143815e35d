import type { Locator } from '@playwright/test';

/** Waits for the element, and returns its rectangle in the viewport. */
export function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}
