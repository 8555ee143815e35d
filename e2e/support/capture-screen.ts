import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@test/backend/flask-backend';

import { findSeriousViolations, findSmallControls } from './accessibility-checks';
import { enlargeText, isLargeTextProject } from './large-text';
import { waitForIdleDom } from './wait-for-idle-dom';

/** Writes screenshots/<project>/<name>.png. In the phone projects it also checks accessibility. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  // `animations: 'disabled'` finishes CSS animations, but not those that JavaScript drives.
  await waitForIdleDom(page);
  if (isLargeTextProject()) {
    await enlargeText(page);
    await waitForIdleDom(page);
  }
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, 'screenshots', projectName, `${name}.png`),
    animations: 'disabled',
  });
  if (projectName.startsWith('phone-')) {
    expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    expect.soft(await findSmallControls(page), `small controls in ${name}`).toEqual([]);
  }
}
