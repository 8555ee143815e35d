import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { refundPro } from '@test/device-events';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, selectTab } from '@test/user-actions';

async function openNewQuote(isPro = true) {
  const app = await renderApp({ books: [buildBook()], isPro });
  await selectTab('Quotes');
  await pressButton('Add quote');
  return app;
}

async function photographPage() {
  await pressButton('From a photo');
  await pressButton('Take a photo');
}

it('saves the chosen lines with a hyphenated word joined', async () => {
  const { readLibrary } = await openNewQuote();
  await photographPage();

  await pressControl('checkbox', 'The tide keeps its own led-');
  await pressControl('checkbox', 'ger, and forgives nothing.');
  await pressButton('Use 2 lines');
  await pressButton('Save');

  expect(readLibrary().books[0].quotes).toMatchObject([
    { text: 'The tide keeps its own ledger, and forgives nothing.', fromPhoto: true },
  ]);
});

it('keeps typed text after leaving the photo step', async () => {
  await openNewQuote();
  await fillField('Quote', 'Typed first');
  await pressButton('From a photo');

  await pressButton('Back');

  expect(screen.getByLabelText('Quote')).toHaveDisplayValue('Typed first');
});

it('offers the settings when the camera permission is denied', async () => {
  const { services } = await openNewQuote();
  services.photos.result = { status: 'permissionDenied' };
  await photographPage();

  await pressButton('Open settings');

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});

it('returns to the prompt when the camera is cancelled', async () => {
  const { services } = await openNewQuote();
  services.photos.result = { status: 'cancelled' };

  await photographPage();

  expect(await screen.findByText('Snap the page')).toBeOnTheScreen();
});

it('shows a notice when the photo has no text', async () => {
  const { services } = await openNewQuote();
  services.textRecognizer.lines = [];

  await photographPage();

  expect(await screen.findByText('No text found')).toBeOnTheScreen();
});

it('opens the upgrade prompt on the free tier', async () => {
  await openNewQuote(false);

  await pressButton('From a photo');

  expect(screen.getByText('Quotes from a photo: part of Pro')).toBeOnTheScreen();
});

it('gives the reason in the grace period', async () => {
  const { services } = await openNewQuote();
  await refundPro(services);

  await pressButton('From a photo');

  expect(screen.getByText("We couldn't confirm your purchase")).toBeOnTheScreen();
});
