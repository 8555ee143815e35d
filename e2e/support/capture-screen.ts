import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@test/backend/flask-backend';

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
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, 'screenshots', projectName, `${name}.png`),
    animations: 'disabled',
  });
  if (projectName.startsWith('phone-')) {
    expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  }
}

async function findSeriousViolations(page: Page) {
  // Legacy mode skips cross-origin frames, which the app has none of, and saves opening a page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
