import { fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildBook, buildQuote } from '@test/builders/book';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, selectTab } from '@test/user-actions';

const QUOTE = buildQuote();

async function openCardEditor(isPro = false) {
  const app = await renderApp({ books: [buildBook({ quotes: [QUOTE] })], isPro });
  await selectTab('Quotes');
  await pressButton('Make a card');
  return app;
}

/** Reports an area of 400 points, and a text of `lineCount` lines at every font size. */
async function simulateLayout(lineCount: number) {
  await fireEventAsync(screen.getByTestId('quote-area'), 'layout', {
    nativeEvent: { layout: { height: 400 } },
  });
  for (const text of screen.getAllByTestId('quote-measurement', { includeHiddenElements: true })) {
    const height = lineCount * StyleSheet.flatten(text.props.style).lineHeight;
    await fireEventAsync(text, 'layout', { nativeEvent: { layout: { height } } });
  }
}

it.each([
  ['Square', 1080],
  ['Portrait', 1350],
  ['Story', 1920],
])('shares a %s card as a PNG of 1080 by %d pixels', async (shape, height) => {
  const { services } = await openCardEditor();
  await pressControl('radio', shape);

  await pressButton('Share');

  const [capture] = services.viewCapture.captures;
  expect(capture).toMatchObject({ width: 1080, height });
  expect(services.shareSheet.sharedImages).toEqual([{ uri: capture.uri, name: 'quote-card.png' }]);
});

it('uses the largest font size that fits', async () => {
  await openCardEditor();

  await simulateLayout(10);

  expect(screen.getByText(QUOTE.text)).toHaveStyle({ fontSize: 29 });
});

it('asks for an excerpt instead of sharing when no size fits', async () => {
  await openCardEditor();

  await simulateLayout(40);

  expect(screen.getByRole('button', { name: 'Choose an excerpt' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

it('saves an excerpt on the card and keeps the quote whole', async () => {
  const { readLibrary } = await openCardEditor();
  await pressButton('Excerpt');
  await fillField('Text on the card', 'The tide');
  await pressButton('Use this');

  await pressButton('Save');

  expect(readLibrary().books).toMatchObject([
    { quotes: [QUOTE], quoteCards: [{ excerptText: 'The tide' }] },
  ]);
});

it('asks before discarding a typed excerpt', async () => {
  await openCardEditor();
  await pressButton('Excerpt');
  await fillField('Text on the card', 'The tide');

  await pressButton('Dismiss');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before closing with an unsaved excerpt', async () => {
  await openCardEditor();
  await pressButton('Excerpt');
  await fillField('Text on the card', 'The tide');
  await pressButton('Use this');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('lists a saved card in the gallery', async () => {
  await openCardEditor();
  await pressButton('Save');
  await pressButton('Close');

  await pressButton('Saved cards');

  expect(screen.getByRole('button', { name: 'Tide card from Salt Roads' })).toBeOnTheScreen();
});

it('deletes a saved card', async () => {
  const { readLibrary } = await openCardEditor();
  await pressButton('Save');

  await pressButton('Delete saved card');

  expect(readLibrary().books).toMatchObject([{ quoteCards: [] }]);
});

describe('a Pro template', () => {
  it('is saved with Pro', async () => {
    const { readLibrary } = await openCardEditor(true);
    await pressControl('radio', 'Dusk');

    await pressButton('Save');

    expect(readLibrary().books).toMatchObject([{ quoteCards: [{ templateId: 'dusk' }] }]);
  });

  it.each(['Save', 'Share', 'Create link'])(
    'opens the upgrade prompt on %s without Pro',
    async (action) => {
      await openCardEditor();
      await pressControl('radio', 'Dusk');

      await pressButton(action);

      expect(screen.getByText('Premium quote cards: part of Pro')).toBeOnTheScreen();
    },
  );
});
