import type { Page } from '@playwright/test';

const IDLE_PERIOD_MS = 200;
// A spinner never stops changing the page.
const IDLE_TIMEOUT_MS = 3000;

export async function waitForIdleDom(page: Page) {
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
