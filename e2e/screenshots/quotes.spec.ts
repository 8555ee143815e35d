import type { Page } from '@playwright/test';

import { buildClippingsFile } from '@test/builders/clippings';

import { captureScreen } from '../support/capture-screen';
import { setPreviewSetting } from '../support/device-conditions';
import { launchApp, SAMPLE_LIBRARY } from '../support/launch-app';
import { test } from '../support/test';
import {
  chooseFile,
  fillField,
  pressButton,
  pressControl,
  selectTab,
} from '../support/user-actions';

const PHOTO_PATH = 'assets/images/icon.png';

async function chooseClippings(page: Page, text: string) {
  await chooseFile(page, 'Choose file', {
    name: 'My Clippings.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

test('quote list', async ({ page }) => {
  await launchApp(page, { library: SAMPLE_LIBRARY });
  await selectTab(page, 'Quotes');
  await captureScreen(page, 'quotes');
  await fillField(page, 'Search quotes', 'zebra');
  await captureScreen(page, 'quotes-no-match');
  await fillField(page, 'Search quotes', 'LIFE');
  await captureScreen(page, 'quotes-search');
  await page.getByRole('button', { name: 'Quote options' }).first().click();
  await captureScreen(page, 'quotes-options');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'quotes-editor');
  await pressButton(page, /^Book: /);
  await captureScreen(page, 'quotes-book-picker');
});

test('quote from a photo', async ({ page }) => {
  await launchApp(page, {
    library: SAMPLE_LIBRARY,
    settings: { 'preview.billing': 'owned', 'preview.cameraPermission': 'blocked' },
  });
  await selectTab(page, 'Quotes');
  await pressButton(page, 'Add quote');
  await pressButton(page, 'Save');
  await captureScreen(page, 'quotes-editor-errors');
  await pressButton(page, 'From a photo');
  await captureScreen(page, 'quotes-photo');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'quotes-photo-denied');
  await chooseFile(page, 'Choose a photo', PHOTO_PATH);
  await pressControl(page, 'checkbox', /^I went/);
  await pressControl(page, 'checkbox', /^liberately/);
  await captureScreen(page, 'quotes-photo-lines');
});

test('quote from an unreadable photo', async ({ page }) => {
  await launchApp(page, {
    library: SAMPLE_LIBRARY,
    settings: { 'preview.billing': 'owned', 'preview.recognizedText': '' },
  });
  await selectTab(page, 'Quotes');
  await pressButton(page, 'Add quote');
  await pressButton(page, 'From a photo');
  await chooseFile(page, 'Choose a photo', PHOTO_PATH);
  await page.getByRole('button', { name: 'Take a photo' }).waitFor();
  await captureScreen(page, 'quotes-photo-no-text');
  await setPreviewSetting(page, 'preview.textRecognition', 'failure');
  await chooseFile(page, 'Choose a photo', PHOTO_PATH);
  await page.getByText("That photo couldn't be read").waitFor();
  await captureScreen(page, 'quotes-photo-failed');
  await setPreviewSetting(page, 'preview.textRecognition', 'noResponse');
  await chooseFile(page, 'Choose a photo', PHOTO_PATH);
  await captureScreen(page, 'quotes-photo-loading');
});

test('Kindle import', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Quotes');
  await captureScreen(page, 'quotes-empty');
  await pressButton(page, 'Import Kindle highlights');
  await captureScreen(page, 'quotes-kindle');
  await chooseClippings(page, 'Title,Author');
  await captureScreen(page, 'quotes-kindle-error');
  await chooseClippings(
    page,
    buildClippingsFile(
      { text: 'I would always rather be happy than dignified.' },
      { position: 'Your Bookmark on page 9', text: '' },
      {
        titleLine: 'Persuasion (Austen, Jane)',
        text: 'You pierce my soul. I am half agony, half hope.',
      },
    ),
  );
  await captureScreen(page, 'quotes-kindle-preview');
  await pressControl(page, 'radio', 'Finished, no date');
  await pressButton(page, 'Import');
  await captureScreen(page, 'quotes-kindle-badge');
});
