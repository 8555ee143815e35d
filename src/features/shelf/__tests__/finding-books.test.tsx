import { screen } from '@testing-library/react-native';

import type { Book } from '@/domain/books/book';
import { buildBook } from '@test/builders/book';
import { buildLoan, buildNote, buildSeries } from '@test/builders/journal';
import { buildShelfBooks } from '@test/builders/shelf';
import { listShelfTitles, searchLibrary, selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl } from '@test/user-actions';

const SERIES = buildSeries({ id: 'series-1', name: 'Tide Cycle' });

/** Stores "Salt Roads" with `overrides`, and a plain "Emma" on TBR. */
function renderTwoBooks(overrides: Partial<Book> = {}) {
  return renderApp({
    books: [buildBook(overrides), buildBook({ title: 'Emma' })],
    series: [SERIES],
  });
}

async function chooseInFilterSheet(role: string, name: string) {
  await pressButton('Sort and filter');
  await pressControl(role, name);
  await pressButton(/^Show \d+ book/);
}

describe('search', () => {
  const note = buildNote({ body: 'Bought at the Café' });

  it.each<[string, string, Partial<Book>]>([
    ['title', 'SALT', {}],
    ['author', 'bronte', { authors: ['N. Okoye', 'Anne Brontë'] }],
    ['series', 'tide', { seriesId: SERIES.id }],
    ['ISBN', '9780000000017', { isbn13: '9780000000017' }],
    ['note text', 'cafe', { notes: [note] }],
  ])('finds a book by %s', async (_field, query, overrides) => {
    await renderTwoBooks(overrides);

    await searchLibrary(query);

    expect(listShelfTitles()).toEqual(['Salt Roads']);
  });

  it('counts the matches of each segment', async () => {
    await renderTwoBooks();

    await searchLibrary('salt');

    expect(screen.getByRole('tab', { name: 'All, 1' })).toBeOnTheScreen();
  });

  it('offers further matches from other shelves', async () => {
    await renderTwoBooks({ status: 'finished' });
    await searchLibrary('okoye');

    await pressButton('1 more match');

    expect(listShelfTitles()).toHaveLength(2);
  });

  it('offers the other shelves when this one has no match', async () => {
    await renderTwoBooks({ status: 'finished' });
    await searchLibrary('salt');

    await pressButton('Show all matches');

    expect(listShelfTitles()).toEqual(['Salt Roads']);
  });

  it('shows an empty state when no shelf has a match', async () => {
    await renderTwoBooks();

    await searchLibrary('zzz');

    expect(screen.getByRole('heading', { name: 'No books match' })).toBeOnTheScreen();
  });

  it('shows every book again when closed', async () => {
    await renderTwoBooks();
    await searchLibrary('salt');

    await pressButton('Close search');

    expect(listShelfTitles()).toHaveLength(2);
  });
});

describe('filters', () => {
  const loan = buildLoan();

  it.each<[string, string, Partial<Book>]>([
    ['E-book', 'radio', { format: 'ebook' }],
    ['4+ stars', 'radio', { rating: 4.5 }],
    ['Lent out', 'checkbox', { loans: [loan] }],
  ])('filters by %s', async (name, role, overrides) => {
    await renderTwoBooks(overrides);

    await chooseInFilterSheet(role, name);

    expect(listShelfTitles()).toEqual(['Salt Roads']);
  });

  it.each<[string, string, Partial<Book>]>([
    ['Series', 'Tide Cycle', { seriesId: SERIES.id }],
    ['Genre', 'Fantasy', { genre: 'Fantasy' }],
  ])('filters by %s', async (filterName, optionName, overrides) => {
    await renderTwoBooks(overrides);

    await pressButton('Sort and filter');
    await pressButton(`${filterName}: any`);
    await pressControl('radio', optionName);
    await pressButton('Show 1 book');

    expect(listShelfTitles()).toEqual(['Salt Roads']);
  });

  it('finds a genre beyond those listed', async () => {
    const books = Array.from({ length: 30 }, (_, index) => buildBook({ genre: `Genre ${index}` }));
    await renderApp({ books: [...books, buildBook({ genre: 'Westerns' })] });
    await pressButton('Sort and filter');
    await pressButton('Genre: any');

    await fillField('Find a genre', 'west');

    expect(screen.getByRole('radio', { name: 'Westerns' })).toBeOnTheScreen();
  });

  it.each(['Remove filter: Audiobook', 'Clear filters'])('ends with "%s"', async (buttonName) => {
    await renderTwoBooks();
    await chooseInFilterSheet('radio', 'Audiobook');

    await pressButton(buttonName);

    expect(listShelfTitles()).toHaveLength(2);
  });
});

describe('sort order', () => {
  const books = buildShelfBooks(['Walden', 'Emma']);

  it('persists across a restart', async () => {
    const { restartApp } = await renderApp({ books });
    await chooseInFilterSheet('radio', 'Title');

    await restartApp();

    expect(listShelfTitles()).toEqual(['Emma', 'Walden']);
  });

  it('applies to one shelf only', async () => {
    await renderApp({ books });
    await chooseInFilterSheet('radio', 'Title');

    await selectShelf('All');

    expect(listShelfTitles()).toEqual(['Walden', 'Emma']);
  });
});
