import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote, buildSession } from '@test/builders/book';
import { buildNote } from '@test/builders/journal';
import { renderJournal } from '@test/journeys/journal';
import { fillField, pressButton, selectTab } from '@test/user-actions';

const NOTE = buildNote();

async function openNewNote() {
  const app = await renderJournal({ status: 'reading', sessions: [buildSession({ endPage: 42 })] });
  await pressButton('Book options');
  await pressButton('Write a note');
  return app;
}

async function openSavedNote() {
  const app = await renderJournal({ notes: [NOTE] });
  await selectTab('Notes, 1');
  await pressButton(/Watch the blue ledger/);
  return app;
}

it('adds a note at the current page', async () => {
  const { readBook } = await openNewNote();
  await fillField('Your note', ' Who is the ferryman? ');

  await pressButton('Save');

  expect(readBook()?.notes).toMatchObject([{ body: 'Who is the ferryman?', page: 42 }]);
});

it('switches the journal to the notes after adding one', async () => {
  await openNewNote();
  await fillField('Your note', 'Who is the ferryman?');

  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Notes, 1' })).toBeSelected();
});

it.each([
  [' ', '', 'Write your note first.'],
  ['Text', '400', 'This book has 320 pages.'],
  ['Text', '1.5', 'Enter the page as a whole number.'],
])('rejects body "%s" with page "%s"', async (body, page, expectedMessage) => {
  await openNewNote();
  await fillField('Your note', body);
  await fillField('Page', page);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('asks before discarding typed text', async () => {
  await openNewNote();
  await fillField('Your note', 'Half a thought');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the typed text after a failed write', async () => {
  const { services } = await openNewNote();
  await fillField('Your note', 'Half a thought');
  services.storage.failAfterWrites(0);

  await pressButton('Save');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
});

it('edits a note', async () => {
  const { readBook } = await openSavedNote();
  await fillField('Your note', 'The ledger is red.');

  await pressButton('Save');

  expect(readBook()?.notes).toEqual([{ ...NOTE, body: 'The ledger is red.' }]);
});

it('edits a note whose saved page exceeds the page count', async () => {
  const { readBook } = await renderJournal({ notes: [{ ...NOTE, page: 400 }] });
  await selectTab('Notes, 1');
  await pressButton(/Watch the blue ledger/);
  await fillField('Your note', 'The ledger is red.');

  await pressButton('Save');

  expect(readBook()?.notes).toMatchObject([{ body: 'The ledger is red.', page: 400 }]);
});

it("exports only this book's quotes and notes as Markdown", async () => {
  const otherBook = buildBook({ title: 'Emma', quotes: [buildQuote({ text: 'Badly done' })] });
  const { services } = await renderJournal(
    { quotes: [buildQuote()], notes: [NOTE] },
    { books: [otherBook] },
  );
  await pressButton('Book options');

  await pressButton('Export quotes and notes');

  const [file] = services.shareSheet.sharedFiles;
  expect(file).toMatchObject({ name: 'Salt Roads.md', mimeType: 'text/markdown' });
  expect(file.content).toContain('The tide keeps its own ledger');
  expect(file.content).toContain('Watch the blue ledger');
  expect(file.content).not.toContain('Badly done');
});

it('deletes a note', async () => {
  const { readBook } = await openSavedNote();

  await pressButton('Delete note');

  expect(readBook()?.notes).toEqual([]);
});

it('restores a deleted note on Undo', async () => {
  const { readBook } = await openSavedNote();
  await pressButton('Delete note');

  await pressButton('Undo');

  expect(readBook()?.notes).toEqual([NOTE]);
});
