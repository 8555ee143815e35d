import type { Page } from '@playwright/test';

import { pressButton } from './user-actions';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string | Uint8Array,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from(content);
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
}
