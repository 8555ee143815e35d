import { screen } from '@testing-library/react-native';

import { createCustomShelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';
import { buildQuote, buildSession } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';
import { buildSeries, buildVolume } from '@test/builders/journal';
import { TABLET_LANDSCAPE_SIZE } from '@test/device-events';
import { renderJournal } from '@test/journeys/journal';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

async function deleteBook() {
  await pressButton('Book options');
  await pressButton('Delete book');
  await pressButton('Delete');
}

describe('progress', () => {
  it.each(['Page 200 of 320', '4 h', '50', '2 h 24 m'])(
    'shows "%s" after 200 pages in 240 minutes',
    async (expectedText) => {
      await renderJournal({
        status: 'reading',
        sessions: [buildSession({ endPage: 200, minutes: 240 })],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the percentage of an e-book', async () => {
    await renderJournal({
      status: 'reading',
      format: 'ebook',
      sessions: [buildSession({ endPage: 80 })],
    });

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('shows the listening time of an audiobook', async () => {
    const sessions = [buildSession({ endPage: 0, minutes: 90 })];

    await renderJournal({ status: 'reading', format: 'audio', durationMinutes: 600, sessions });

    expect(screen.getByText('1 h 30 m of 10 h')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  const sessions = Array.from({ length: 300 }, (_, index) =>
    buildSession({ startPage: index, endPage: index + 1 }),
  );

  it('mounts only the latest 3 of 300 sessions', async () => {
    await renderJournal({ status: 'reading', sessions });

    expect(screen.getAllByRole('button', { name: /^Edit session/ })).toHaveLength(3);
  });

  it('virtualizes the full list of sessions', async () => {
    await renderJournal({ status: 'reading', sessions });

    await pressButton('See all 300 sessions');

    const rowCount = screen.getAllByRole('button', { name: /^Edit session/ }).length;
    expect(rowCount).toBeGreaterThan(3);
    expect(rowCount).toBeLessThan(40);
  });

  it("lists the book's quotes", async () => {
    await renderJournal({ quotes: [buildQuote()] });

    await selectTab('Quotes, 1');

    expect(screen.getByText(/The tide keeps its own ledger/)).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('opens the book form from Edit', async () => {
    await renderJournal();

    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Salt Roads')).toBeOnTheScreen();
  });

  it('shows the ISBN', async () => {
    await renderJournal({ isbn13: '9780000000017' });

    expect(screen.getByText('9780000000017')).toBeOnTheScreen();
  });

  it('opens the series from the overline', async () => {
    await renderJournal(buildVolume(2), { series: [buildSeries()] });

    await pressButton('Earthsea Cycle · Book 2');

    expect(screen.getByRole('heading', { name: 'Earthsea Cycle' })).toBeOnTheScreen();
  });

  it('puts the book on a custom shelf', async () => {
    const shelf = createCustomShelf(SYSTEM_SHELVES, 'Favourites', buildChangeContext());
    const { readBook } = await renderJournal({}, { shelves: [...SYSTEM_SHELVES, shelf] });
    await pressButton('Custom shelves');

    await pressControl('checkbox', 'Favourites');

    expect(readBook()?.shelfIds).toEqual([shelf.id]);
  });

  it.each([
    ['Hopeful', ['dark', 'hopeful']],
    ['Dark', []],
  ])('toggles the mood %s of a dark book', async (mood, expectedMoods) => {
    const { readBook } = await renderJournal({ moods: ['dark'] });
    await pressButton('Mood');

    await pressControl('checkbox', mood);

    expect(readBook()?.moods).toEqual(expectedMoods);
  });

  it('recognises an imported mood in another case', async () => {
    await renderJournal({ moods: ['DARK'] });

    await pressButton('Mood');

    expect(screen.getByRole('checkbox', { name: 'Dark' })).toBeChecked();
  });

  it('marks a borrowed book as not owned', async () => {
    const { readBook } = await renderJournal();

    await pressControl('switch', 'I own this book');

    expect(readBook()?.owned).toBe(false);
  });
});

describe('deletion', () => {
  it('keeps the book when the confirmation is cancelled', async () => {
    const { readBook } = await renderJournal();
    await pressButton('Book options');
    await pressButton('Delete book');

    await pressButton('Cancel');

    expect(readBook()).toBeDefined();
  });

  it('deletes the book', async () => {
    const { readBook } = await renderJournal();

    await deleteBook();

    expect(readBook()).toBeUndefined();
  });

  it('returns to the shelf', async () => {
    await renderJournal();

    await deleteBook();

    expect(await screen.findByText('Add your first book')).toBeOnTheScreen();
  });

  it('deletes the cover file', async () => {
    const { services } = await renderJournal({ coverUri: 'covers/1.jpg' });
    await services.files.writeText('covers/1.jpg', 'image');

    await deleteBook();

    expect(services.files.exists('covers/1.jpg')).toBe(false);
  });

  it("deletes the book from a tablet's pane", async () => {
    const { readBook } = await renderJournal({}, { windowSize: TABLET_LANDSCAPE_SIZE });

    await deleteBook();

    expect(readBook()).toBeUndefined();
  });
});
