import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { buildBook, buildQuote } from '@test/builders/book';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, selectTab } from '@test/user-actions';

const SALT_ROADS = buildBook({ quotes: [buildQuote({ text: 'The tide keeps its own ledger.' })] });
const EMMA = buildBook({ title: 'Emma', quotes: [buildQuote({ text: 'A Café by the sea.' })] });

async function openQuotes(books = [SALT_ROADS]) {
  const app = await renderApp({ books });
  await selectTab('Quotes');
  return app;
}

async function chooseQuoteOption(name: string) {
  await pressButton('Quote options');
  await pressButton(name);
}

it('asks for a book first in an empty library', async () => {
  await openQuotes([]);

  expect(screen.getByRole('button', { name: 'Add a book first' })).toBeOnTheScreen();
});

it('shows an older quote as the daily quote', async () => {
  await openQuotes([
    buildBook({ quotes: [buildQuote({ createdAt: '2025-01-01T12:00:00.000Z' })] }),
  ]);

  expect(
    screen.getByRole('button', { name: /^Quote of the day, from Salt Roads/ }),
  ).toBeOnTheScreen();
});

it('mounts only a window of 5,000 quotes', async () => {
  await openQuotes([buildBook({ quotes: Array.from({ length: 5000 }, () => buildQuote()) })]);

  expect(screen.getAllByLabelText('Quote options').length).toBeLessThan(50);
});

describe('search', () => {
  it('hides the quotes that do not match', async () => {
    await openQuotes([SALT_ROADS, EMMA]);

    await fillField('Search quotes', 'cafe');

    expect(screen.queryByText(/ledger/)).not.toBeOnTheScreen();
  });

  it('highlights a match whatever its case and accents', async () => {
    await openQuotes([SALT_ROADS, EMMA]);

    await fillField('Search quotes', 'cafe');

    expect(screen.getByText('Café')).toHaveStyle({ backgroundColor: COLORS.light.accentContainer });
  });

  it('shows an empty state when nothing matches', async () => {
    await openQuotes();

    await fillField('Search quotes', 'zebra');

    expect(screen.getByText('No quote matches')).toBeOnTheScreen();
  });
});

it('filters by book', async () => {
  await openQuotes([SALT_ROADS, EMMA]);

  await pressButton('Filter by book');
  await pressButton('Emma');

  expect(screen.getByText(/Café/)).toBeOnTheScreen();
  expect(screen.queryByText(/ledger/)).not.toBeOnTheScreen();
});

it('copies a quote with its source', async () => {
  const { services } = await openQuotes();

  await chooseQuoteOption('Copy');

  expect(services.clipboard.text).toBe(
    '“The tide keeps its own ledger.”\n— N. Okoye, Salt Roads, p. 141',
  );
});

it('deletes a quote', async () => {
  const { readLibrary } = await openQuotes();

  await chooseQuoteOption('Delete');

  expect(readLibrary().books).toMatchObject([{ quotes: [] }]);
});

it('restores a deleted quote on Undo', async () => {
  const { readLibrary } = await openQuotes();
  await chooseQuoteOption('Delete');

  await pressButton('Undo');

  expect(readLibrary().books).toEqual([SALT_ROADS]);
});

it('exports all quotes as Markdown', async () => {
  const { services } = await openQuotes([SALT_ROADS, EMMA]);

  await pressButton('Import and export');
  await pressButton('Export as Markdown');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    {
      name: 'Foxleaf quotes and notes.md',
      content: expect.stringMatching(/# Emma[^]*# Salt Roads/),
    },
  ]);
});
