import type { Page } from '@playwright/test';

import { chooseFile } from './user-actions';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string | Uint8Array,
) {
  await chooseFile(page, buttonName, {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
