import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in any page. */
export const test = baseTest.extend<{
  /** A page with storage of its own, as on another person's phone. */
  secondDevicePage: Page;
}>({
  context: async ({ context }, runTest) => {
    const pageErrors = collectPageErrors(context);
    await runTest(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  secondDevicePage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const pageErrors = collectPageErrors(context);
    await runTest(await context.newPage());
    await context.close();
    expect(pageErrors, 'uncaught page errors on the second device').toEqual([]);
  },
});

function collectPageErrors(context: BrowserContext) {
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => {
    pageErrors.push(webError.error().stack || webError.error().message);
  });
  return pageErrors;
}
