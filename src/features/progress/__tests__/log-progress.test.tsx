import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSession } from '@test/builders/book';
import { buildReadingBook } from '@test/builders/reading';
import { TABLET_LANDSCAPE_SIZE } from '@test/device-events';
import { renderJournal } from '@test/journeys/journal';
import { logPage, openLogProgress, renderLogTab, savePage } from '@test/journeys/reading';
import { fillField, pressButton, pressControl } from '@test/user-actions';

const books = [buildReadingBook({ '2026-10-05': 100, '2026-10-07': 160 })];

describe('a new session', () => {
  it('focuses the page field, so that logging takes two taps and the digits', async () => {
    await renderLogTab({ books });

    await openLogProgress();

    expect(screen.getByLabelText('Page reached')).toHaveProp('autoFocus', true);
  });

  it('shows the new position on the Log tab', async () => {
    await renderLogTab({ books });

    await logPage(200);

    expect(screen.getByText('Page 200 of 320')).toBeOnTheScreen();
  });

  it.each([
    ['Pages read', 'Number of pages read', 235],
    ['%', 'Percent read', 240],
  ])('converts 75 in the unit "%s" to a page', async (unitLabel, fieldLabel, expectedEndPage) => {
    const { readBook } = await renderLogTab({ books });
    await openLogProgress();

    await pressControl('radio', unitLabel);
    await fillField(fieldLabel, '75');
    await pressButton('Save');

    expect(readBook()?.sessions[2]?.endPage).toBe(expectedEndPage);
  });

  it('asks for the page count of an e-book before it takes a percentage', async () => {
    const ebook = buildReadingBook({}, { format: 'ebook', pageCount: null });
    const { readBook } = await renderLogTab({ books: [ebook] });
    await openLogProgress();

    await pressControl('radio', '%');
    await fillField('Page count', '200');
    await pressButton('Confirm');

    expect(readBook()?.pageCount).toBe(200);
  });

  it('steps from the current page', async () => {
    await renderLogTab({ books });
    await openLogProgress();

    await pressButton('Increase');

    expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('161');
  });

  it('saves optional minutes', async () => {
    const { readBook } = await renderLogTab({ books });
    await openLogProgress();

    await pressButton('Add minutes');
    await fillField('Minutes', '32');
    await savePage(184);

    expect(readBook()?.sessions[2]).toMatchObject({ endPage: 184, minutes: 32 });
  });

  it('saves the chosen date', async () => {
    const { readBook, services } = await renderLogTab({ books });
    await openLogProgress();

    await pressButton('Date: Today');
    await services.dateTimePicker.selectDate(new Date('2026-10-06T12:00:00'));
    await savePage(130);

    expect(readBook()?.sessions[1]).toMatchObject({ endPage: 130, startLocalDate: '2026-10-06' });
  });

  it('logs only time for an audiobook', async () => {
    const { readBook } = await renderLogTab({ books: [buildReadingBook({}, { format: 'audio' })] });
    await openLogProgress();

    await fillField('Minutes', '45');
    await pressButton('Save');

    expect(readBook()?.sessions).toMatchObject([{ startPage: 0, endPage: 0, minutes: 45 }]);
  });

  it('is removed by Undo', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(200);

    await pressButton('Undo');

    expect(readBook()).toEqual(books[0]);
  });

  it('is saved once after a double tap', async () => {
    const { readBook } = await renderLogTab({ books });
    await openLogProgress();
    await fillField('Page reached', '200');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readBook()?.sessions).toHaveLength(3);
  });

  it('keeps the typed page when the disk is full', async () => {
    const { services } = await renderLogTab({ books });
    services.storage.failAfterWrites(0);

    await logPage(200);

    expect(screen.getByText("That didn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('200');
  });

  it('asks before discarding a typed page', async () => {
    await renderLogTab({ books });
    await openLogProgress();
    await fillField('Page reached', '200');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows recent sessions beside the form on a landscape tablet', async () => {
    await renderLogTab({ books, windowSize: TABLET_LANDSCAPE_SIZE });

    await openLogProgress();

    expect(screen.getByRole('heading', { name: 'Recent sessions' })).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  it('corrects the last entry for a page below the current one', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(150);

    await pressButton('Correct last entry to page 150');

    expect(readBook()?.sessions).toMatchObject([{ endPage: 100 }, { endPage: 150 }]);
  });

  it('offers Undo for a correction while minutes are entered', async () => {
    const { readBook } = await renderLogTab({ books });
    await openLogProgress();
    await pressButton('Add minutes');
    await fillField('Minutes', '32');
    await savePage(150);
    await pressButton('Correct last entry to page 150');

    await pressButton('Undo');

    expect(readBook()).toEqual(books[0]);
  });

  it('closes the editor of a session that Undo removes', async () => {
    await renderLogTab({ books });
    await logPage(200);
    await pressButton('Edit session: Salt Roads, p. 160–200');

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
  });

  it('returns to the journal after deleting a session', async () => {
    await renderJournal(buildReadingBook({ '2026-10-05': 100 }));
    await pressButton(/^Edit session/);

    await pressButton('Delete session');

    expect(screen.getByRole('button', { name: 'Book options' })).toBeOnTheScreen();
  });

  it('clears the error when the reader types again', async () => {
    await renderLogTab({ books });
    await logPage(400);

    await fillField('Page reached', '2');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('saves the typed page after the page count is raised', async () => {
    const { readBook } = await renderLogTab({ books });
    await logPage(400);

    await pressButton('Change page count');
    await fillField('Page count', '480');
    await pressButton('Confirm');
    await pressButton('Save');

    expect(readBook()).toMatchObject({ pageCount: 480, sessions: [{}, {}, { endPage: 400 }] });
  });

  it('sets the start page without a session', async () => {
    const { readBook } = await renderLogTab({ books: [buildReadingBook()] });
    await openLogProgress();

    await pressButton('I was already on page…');
    await fillField('I was already on page', '150');
    await pressButton('Confirm');

    expect(readBook()).toMatchObject({ readThroughs: [{ startPage: 150 }], sessions: [] });
  });

  it('sets the start page while editing the first session', async () => {
    await renderLogTab({ books });
    await pressButton('Edit session: Salt Roads, p. 0–100');

    await pressButton('I was already on page…');
    await fillField('I was already on page', '80');
    await pressButton('Confirm');
    await pressButton('Save');

    expect(screen.getByText('p. 80–100')).toBeOnTheScreen();
  });

  it('does not offer the start page for a later session', async () => {
    await renderLogTab({ books });

    await pressButton('Edit session: Salt Roads, p. 100–160');

    expect(screen.queryByText('I was already on page…')).not.toBeOnTheScreen();
  });

  it('leaves the page empty when editing a minutes-only session', async () => {
    const sessions = [buildSession({ endPage: 0, minutes: 10 })];
    await renderLogTab({ books: [buildReadingBook({}, { sessions })] });

    await pressButton(/^Edit session/);

    expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('');
  });

  it('edits a session from the history', async () => {
    await renderLogTab({ books });
    await pressButton('Edit session: Salt Roads, p. 0–100');

    await savePage(80);

    expect(screen.getByText('p. 80–160')).toBeOnTheScreen();
  });

  it('converts the saved page when the unit changes', async () => {
    await renderLogTab({ books });
    await pressButton('Edit session: Salt Roads, p. 100–160');

    await pressControl('radio', 'Pages read');

    expect(screen.getByLabelText('Number of pages read')).toHaveDisplayValue('60');
  });

  it('deletes a session from the history', async () => {
    const { readBook } = await renderLogTab({ books });
    await pressButton('Edit session: Salt Roads, p. 0–100');

    await pressButton('Delete session');

    expect(readBook()?.sessions).toMatchObject([{ startPage: 0, endPage: 160 }]);
  });
});
