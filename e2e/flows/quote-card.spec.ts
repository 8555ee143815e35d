import { readFile } from 'node:fs/promises';

import { buildBook } from '@test/builders/book';

import { launchApp } from '../support/launch-app';
import { expect, test } from '../support/test';
import { fillField, pressButton, selectTab } from '../support/user-actions';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
// A blank image of the same dimensions compresses to less.
const MIN_DRAWN_IMAGE_BYTES = 60_000;

test('a typed quote is shared as a card image 1080 pixels wide', async ({ page }, testInfo) => {
  await launchApp(page, { library: { books: [buildBook()] } });
  await selectTab(page, 'Quotes');
  await pressButton(page, 'Add quote');
  await fillField(page, 'Quote', 'The tide keeps its own ledger.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Make a card');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const imagePath = testInfo.outputPath('quote-card.png');
  await (await download).saveAs(imagePath);

  const image = await readFile(imagePath);
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1350);
  expect(image.length).toBeGreaterThan(MIN_DRAWN_IMAGE_BYTES);
});
