import type { Page } from '@playwright/test';

import { buildBook, buildQuote } from '@test/builders/book';

import { captureScreen } from '../support/capture-screen';
import { launchApp } from '../support/launch-app';
import { test } from '../support/test';
import { pressButton, pressControl, selectTab } from '../support/user-actions';

const TEMPLATE_NAMES = ['Paper', 'Tide', 'Ink', 'Dusk', 'Fern', 'Archive', 'Jacket', 'Poster'];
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

async function captureShape(page: Page, shapeName: string, templateName: string) {
  await pressControl(page, 'radio', shapeName);
  await captureScreen(page, `card-${shapeName}-${templateName}`.toLowerCase());
}

async function saveCard(page: Page, templateName: string) {
  await pressControl(page, 'radio', templateName);
  await pressButton(page, 'Save');
}

for (const templateName of TEMPLATE_NAMES) {
  test(`the ${templateName} template`, async ({ page }) => {
    await openCardEditor(page, QUOTE_TEXT, { 'preview.billing': 'owned' });
    await pressControl(page, 'radio', templateName);
    await captureShape(page, 'Square', templateName);
    await captureShape(page, 'Story', templateName);
    await captureShape(page, 'Portrait', templateName);
  });
}

for (const [name, text] of Object.entries(TEXTS_BY_NAME)) {
  test(`the text ${name}`, async ({ page }) => {
    await openCardEditor(page, text);
    await captureScreen(page, `card-text-${name}`);
  });
}

test('a text that needs an excerpt', async ({ page }) => {
  await openCardEditor(page, `${QUOTE_TEXT} `.repeat(23).slice(0, 2000));
  await captureScreen(page, 'card-too-long');
  await pressButton(page, 'Choose an excerpt');
  await captureScreen(page, 'card-excerpt');
});

test('the gallery', async ({ page }) => {
  await openCardEditor(page, QUOTE_TEXT, { 'preview.billing': 'owned' });
  await saveCard(page, 'Paper');
  await saveCard(page, 'Tide');
  await saveCard(page, 'Dusk');
  await saveCard(page, 'Fern');
  await pressButton(page, 'Close');
  await pressButton(page, 'Saved cards');
  await captureScreen(page, 'card-gallery');
});

test('the empty gallery', async ({ page }) => {
  await openCardEditor(page, QUOTE_TEXT);
  await pressButton(page, 'Close');
  await pressButton(page, 'Saved cards');
  await captureScreen(page, 'card-gallery-empty');
});
