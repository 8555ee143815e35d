import { screen } from '@testing-library/react-native';

import { TAB_NAMES } from '@/constants/tabs';
import { MS_PER_MINUTE } from '@/domain/local-date';
import { buildBook } from '@test/builders/book';
import { buildReadingBook, buildRunningTimer } from '@test/builders/reading';
import { advanceTime } from '@test/device-events';
import { renderJournal } from '@test/journeys/journal';
import { openTimer, renderLogTab, savePage, stopTimerAtPage } from '@test/journeys/reading';
import { openJournal } from '@test/journeys/shelf';
import { fillField, pressButton, selectTab } from '@test/user-actions';

const book = buildReadingBook({ '2026-10-07': 198 });

function renderWithTimer(elapsedMinutes = 24) {
  return renderLogTab({ books: [book], timer: buildRunningTimer(book, elapsedMinutes) });
}

describe('while timing', () => {
  it('counts seconds', async () => {
    await renderLogTab({ books: [book] });
    await openTimer();

    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('00:03');
  });

  it('keeps running while the app is killed', async () => {
    const { restartApp } = await renderLogTab({ books: [book] });
    await openTimer();

    await restartApp(10 * MS_PER_MINUTE);

    expect(screen.getByText('Reading · 10:00')).toBeOnTheScreen();
  });

  it('stays paused while the app is killed', async () => {
    const { restartApp } = await renderWithTimer();
    await pressButton('Pause timer');

    await restartApp(10 * MS_PER_MINUTE);

    expect(screen.getByText('Paused · 24:00')).toBeOnTheScreen();
  });

  it.each(TAB_NAMES)('shows on the %s tab', async (tabName) => {
    await renderWithTimer();

    await selectTab(tabName);

    expect(screen.getByRole('button', { name: 'Open timer: Salt Roads' })).toBeOnTheScreen();
  });

  it('moves a TBR book to Reading', async () => {
    const { readBook } = await renderLogTab({ books: [buildBook({ status: 'tbr' })] });
    await openJournal('Salt Roads');

    await pressButton('Start timer');

    expect(readBook()?.status).toBe('reading');
  });

  it('returns to the running timer after a note is added', async () => {
    const { readBook } = await renderWithTimer();
    await openTimer();

    await pressButton('Add note');
    await fillField('Your note', 'The tide again.');
    await pressButton(/^Save/);

    expect(readBook()?.notes).toMatchObject([{ body: 'The tide again.' }]);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('rejects a second timer', async () => {
    const timer = buildRunningTimer(book, 24);
    const { readLibrary } = await renderLogTab({
      books: [book, buildReadingBook({}, { title: 'Walden' })],
      timer,
    });

    await pressButton('Timer: Walden');

    expect(screen.getByText('One timer at a time')).toBeOnTheScreen();
    expect(readLibrary().timer).toEqual(timer);
  });

  it('discards the timer without a session', async () => {
    const { readLibrary } = await renderWithTimer();
    await openTimer();

    await pressButton('Discard timer');
    await pressButton('Discard');

    expect(readLibrary()).toMatchObject({ timer: null, books: [book] });
  });

  it('clears a timer whose book is missing', async () => {
    const { readLibrary } = await renderLogTab({ timer: buildRunningTimer(book, 24) });

    expect(readLibrary().timer).toBeNull();
  });
});

describe('stopping', () => {
  it('replaces the timer with a session', async () => {
    const { readBook, readLibrary } = await renderWithTimer();
    await openTimer();

    await stopTimerAtPage(216);

    expect(readBook()?.sessions[1]).toMatchObject({ startPage: 198, endPage: 216, minutes: 24 });
    expect(readLibrary().timer).toBeNull();
  });

  it('keeps the timer when the prompt is dismissed', async () => {
    await renderWithTimer();
    await openTimer();
    await pressButton('Stop');

    await pressButton('Dismiss');

    expect(screen.getByRole('timer')).toHaveAccessibleName('24:00');
  });

  it('offers to finish the book at the last page', async () => {
    await renderWithTimer();
    await openTimer();
    await stopTimerAtPage(320);

    await pressButton('Mark finished');

    expect(screen.getByRole('heading', { name: 'You finished' })).toBeOnTheScreen();
  });

  it('lets the reader correct the minutes after 12 hours', async () => {
    const { readBook } = await renderWithTimer(13 * 60);
    await openTimer();
    await pressButton('Stop');

    await fillField('Minutes read', '40');
    await pressButton('Confirm');
    await savePage(230);

    expect(readBook()?.sessions[1]?.minutes).toBe(40);
  });

  it('keeps the minutes when the last entry is corrected', async () => {
    const { readBook } = await renderWithTimer();
    await openTimer();
    await stopTimerAtPage(189);

    await pressButton('Correct last entry to page 189');
    await pressButton('Save');

    expect(readBook()?.sessions).toMatchObject([{ endPage: 189 }, { endPage: 189, minutes: 24 }]);
  });

  it('restores the timer on Undo', async () => {
    await renderWithTimer();
    await openTimer();
    await stopTimerAtPage(216);

    await pressButton('Undo');

    expect(screen.getByText('Paused · 24:00')).toBeOnTheScreen();
  });

  it('keeps the timer when the session cannot be written', async () => {
    const { readLibrary, services } = await renderWithTimer();
    await openTimer();
    await pressButton('Stop');
    services.storage.failAfterWrites(0);

    await savePage(216);

    expect(readLibrary()).toMatchObject({ timer: { bookId: book.id }, books: [book] });
  });

  it('clears a timer at launch when its session was already written', async () => {
    const { readBook, readLibrary, restartApp, services } = await renderWithTimer();
    await openTimer();
    await pressButton('Stop');
    services.storage.failAfterWrites(1);
    await savePage(216);
    services.storage.failAfterWrites(Infinity);

    await restartApp();

    expect(readBook()?.sessions).toHaveLength(2);
    expect(readLibrary().timer).toBeNull();
  });
});

describe('on a wishlist book', () => {
  it.each([
    ['Cancel', { status: 'wishlist', owned: false }],
    ['Start reading', { status: 'reading', owned: true }],
  ])('asks before starting, and applies "%s"', async (buttonLabel, expectedFields) => {
    const { readBook } = await renderJournal({ status: 'wishlist' });
    await pressButton('Start timer');

    await pressButton(buttonLabel);

    expect(readBook()).toMatchObject(expectedFields);
  });
});
