import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@test/backend/flask-backend';

const IDLE_PERIOD_MS = 200;
// A spinner never stops changing the page.
const IDLE_TIMEOUT_MS = 3000;

/** Writes screenshots/<project>/<name>.png. In the phone projects it also checks accessibility. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await waitForIdleDom(page);
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, 'screenshots', projectName, `${name}.png`),
    animations: 'disabled',
  });
  if (projectName.startsWith('phone-')) {
    expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  }
}

// `animations: 'disabled'` finishes CSS animations, but not those that JavaScript drives.
async function waitForIdleDom(page: Page) {
  await page.evaluate(
    ({ idlePeriodMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        const stopWaiting = () => {
          observer.disconnect();
          resolve();
        };
        let idleTimer = setTimeout(stopWaiting, idlePeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(stopWaiting, idlePeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(stopWaiting, timeoutMs);
      }),
    { idlePeriodMs: IDLE_PERIOD_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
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
