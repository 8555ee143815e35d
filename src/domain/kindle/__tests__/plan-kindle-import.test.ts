import { buildBook } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';
import { buildClippingsFile } from '@test/builders/clippings';

import type { Book } from '../../books/book';
import { deleteNote, updateNote } from '../../books/notes';
import { deleteQuote, updateQuote } from '../../quotes/quote-edits';
import { applyClippings } from '../apply-clippings';
import { parseClippings } from '../parse-clippings';
import { planKindleImport } from '../plan-kindle-import';

function planImport(fileText: string, books: Book[] = []) {
  return planKindleImport(parseClippings(fileText).clippings, books);
}

function importBooks(fileText: string) {
  return planImport(fileText).additions.map((addition) =>
    applyClippings(addition, { status: 'finished', owned: false }, buildChangeContext()),
  );
}

describe('superseded highlights', () => {
  it('keeps the later of an adjusted pair', () => {
    const fileText = buildClippingsFile({ text: 'I am no bird; and' }, { text: 'I am no bird' });

    expect(importBooks(fileText)).toMatchObject([{ quotes: [{ text: 'I am no bird' }] }]);
  });

  it('finds an adjustment that was made after other highlights', () => {
    const fileText = buildClippingsFile(
      { text: 'I am no' },
      { position: 'Your Highlight on Location 90-91', text: 'Reader, I married him.' },
      { position: 'Your Highlight on Location 10-13', text: 'I am no bird' },
    );

    expect(planImport(fileText)).toMatchObject({ quoteCount: 2, supersededCount: 1 });
  });

  it('keeps a contained text from another location', () => {
    const fileText = buildClippingsFile(
      { text: 'I am no bird' },
      { position: 'Your Highlight on Location 900-900', text: 'bird' },
    );

    expect(planImport(fileText).quoteCount).toBe(2);
  });
});

describe('book matching', () => {
  it.each([
    ['JANE EYRE (Bronte, Charlotte)', 'Jane Eyre'],
    ['Jane Eyre (Penguin Classics) (Charlotte Brontë)', 'Jane Eyre'],
    ['Jane Eyre: An Autobiography (Charlotte Brontë)', 'Jane Eyre'],
    ['Jane Eyre', 'Jane Eyre: An Autobiography'],
  ])('matches %s to %s', (titleLine, title) => {
    const book = buildBook({ title, authors: ['Charlotte Brontë'] });

    expect(planImport(buildClippingsFile({ titleLine }), [book]).additions).toMatchObject([
      { libraryBook: book },
    ]);
  });

  it.each([
    ['another subtitle', 'Manifold: Origin (Stephen Baxter)'],
    ['another author', 'Manifold: Space (Jane Austen)'],
  ])('does not match a title with %s', (_description, titleLine) => {
    const book = buildBook({ title: 'Manifold: Space', authors: ['Stephen Baxter'] });

    expect(planImport(buildClippingsFile({ titleLine }), [book]).additions).toMatchObject([
      { libraryBook: undefined },
    ]);
  });
});

it.each([
  [2000, { quoteCount: 1, noteCount: 0 }],
  [2001, { quoteCount: 0, noteCount: 1 }],
])('classifies a highlight of %d characters', (length, expectedCounts) => {
  expect(planImport(buildClippingsFile({ text: 'a'.repeat(length) }))).toMatchObject(
    expectedCounts,
  );
});

it('gives a new finished book no finish date', () => {
  expect(importBooks(buildClippingsFile({}))).toMatchObject([
    { status: 'finished', finishedAt: null, sessions: [] },
  ]);
});

describe('a second import', () => {
  const fileText = buildClippingsFile({}, { position: 'Your Note at location 12', text: 'Yes!' });

  it('adds nothing', () => {
    expect(planImport(fileText, importBooks(fileText))).toMatchObject({
      additions: [],
      duplicateCount: 2,
    });
  });

  it('adds nothing after a quote was edited', () => {
    const [book] = importBooks(fileText);
    const fields = { text: 'No bird.', page: 4, fromPhoto: false };
    const editedBook = updateQuote(book, book.quotes[0].id, fields);

    expect(planImport(fileText, [editedBook]).additions).toEqual([]);
  });

  it('adds nothing after a note was edited', () => {
    const [book] = importBooks(fileText);
    const editedBook = updateNote(book, book.notes[0].id, { body: 'No!', page: null });

    expect(planImport(fileText, [editedBook]).additions).toEqual([]);
  });

  it('adds nothing after a quote was deleted', () => {
    const [book] = importBooks(fileText);

    expect(planImport(fileText, [deleteQuote(book, book.quotes[0].id)]).additions).toEqual([]);
  });

  it('adds nothing after a note was deleted', () => {
    const [book] = importBooks(fileText);

    expect(planImport(fileText, [deleteNote(book, book.notes[0].id)]).additions).toEqual([]);
  });

  it('adds nothing after the book was renamed', () => {
    const renamedBooks = importBooks(fileText).map((book) => ({ ...book, title: 'Renamed' }));

    expect(planImport(fileText, renamedBooks).additions).toEqual([]);
  });
});
