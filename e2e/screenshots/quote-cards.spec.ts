import type { Page } from '@playwright/test';

import { buildBook, buildQuote } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { test } from '../support/test';
import { fillField, pressButton, pressControl, selectTab } from '../support/user-actions';

const TEMPLATE_NAMES = ['Paper', 'Tide', 'Ink', 'Dusk', 'Fern', 'Archive', 'Jacket', 'Poster'];
const SHAPE_NAMES = ['Square', 'Story', 'Portrait'];
const QUOTE_TEXT =
  'I am no bird; and no net ensnares me: I am a free human being with an independent will.';
const TEXTS_BY_NAME = {
  'five-words': 'Half agony, half hope, always.',
  'line-breaks': 'Hope is the thing with feathers\nThat perches in the soul,\n\nAnd sings the tune',
  chinese: '学而时习之，不亦说乎？有朋自远方来，不亦乐乎？',
  arabic: 'أعز مكان في الدنى سرج سابح، وخير جليس في الزمان كتاب',
  emoji: 'One more chapter 🦊📚 and then to sleep 🌙',
  long: `${QUOTE_TEXT} `.repeat(7),
};

async function openCardEditor(page: Page, text: string, settings = {}) {
  const book = buildBook({
    title: 'Jane Eyre',
    authors: ['Charlotte Brontë'],
    quotes: [buildQuote({ text })],
  });
  await launchApp(page, { library: { books: [book] }, settings });
  await selectTab(page, 'Quotes');
  await pressButton(page, 'Make a card');
}

test('every template in every shape, and the gallery', async ({ page }) => {
  test.slow();
  await openCardEditor(page, QUOTE_TEXT, { 'preview.billing': 'owned' });
  for (const templateName of TEMPLATE_NAMES) {
    await pressControl(page, 'radio', templateName);
    for (const shapeName of SHAPE_NAMES) {
      await pressControl(page, 'radio', shapeName);
      await captureScreen(page, `card-${shapeName}-${templateName}`.toLowerCase());
    }
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Close');
  await pressButton(page, 'Saved cards');
  await captureScreen(page, 'card-gallery');
});

test('texts of every length and script', async ({ page }) => {
  await openCardEditor(page, `${QUOTE_TEXT} `.repeat(23).slice(0, 2000));
  await captureScreen(page, 'card-too-long');
  await pressButton(page, 'Choose an excerpt');
  await captureScreen(page, 'card-excerpt');
  await pressButton(page, 'Use this');
  for (const [name, text] of Object.entries(TEXTS_BY_NAME)) {
    await pressButton(page, 'Excerpt');
    await fillField(page, 'Text on the card', text);
    await pressButton(page, 'Use this');
    await captureScreen(page, `card-text-${name}`);
  }
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Saved cards');
  await captureScreen(page, 'card-gallery-empty');
});
