import { captureScreen } from '../support/capture-screen';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { backend } from '../support/servers';
import { shareWholeLibrary } from '../support/sharing-journeys';
import { test } from '../support/test';

const UNKNOWN_SHARE_URL = `${backend.baseUrl}/s/K7QM4XRD`;

test('a shared shelf', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  const shareUrl = `${backend.baseUrl}/s/${await shareWholeLibrary(page)}`;
  await page.goto(shareUrl);
  await captureScreen(page, 'web-shelf');
  await page.goto(`${shareUrl}?q=le+guin`);
  await captureScreen(page, 'web-shelf-search');
  await page.goto(`${shareUrl}?q=zzyzx`);
  await captureScreen(page, 'web-shelf-no-match');
});

test('a revoked shelf', async ({ page }) => {
  await page.goto(UNKNOWN_SHARE_URL);
  await captureScreen(page, 'web-shelf-revoked');
});

// A real rate limit or outage would also fail the tests that run in parallel.
for (const templateName of ['rate_limited', 'unavailable']) {
  test(`the ${templateName} page`, async ({ page }) => {
    const body = backend.renderPage(`share/${templateName}.html`);
    await page.route(UNKNOWN_SHARE_URL, (route) =>
      route.fulfill({ contentType: 'text/html', body }),
    );
    await page.goto(UNKNOWN_SHARE_URL);
    await captureScreen(page, `web-shelf-${templateName}`);
  });
}

test('the privacy policy', async ({ page }) => {
  await page.goto(`${backend.baseUrl}/privacy`);
  await captureScreen(page, 'web-privacy');
  await page.goto(`${backend.baseUrl}/privacy#delete-account`);
  await captureScreen(page, 'web-privacy-deletion');
});
