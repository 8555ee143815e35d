import { request } from '@playwright/test';

import { WEB_URL } from './servers';

/** Metro builds on the first request. This keeps that time, and any build error, out of the tests. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: WEB_URL, timeout: 0 });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`${WEB_URL} served no script tag:\n${html}`);

  const response = await client.get(bundlePath);
  if (!response.ok())
    throw new Error(`Metro failed to build the bundle:\n${await response.text()}`);
  await client.dispose();
}
