import { createEmptyStore, importText } from '@dev/import/import-text';
import { readFixtureText } from '@test/read-fixture';

import type { ImportChoices } from '../import-choices';

function importLibrary(text: string, choices: Partial<ImportChoices> = {}) {
  const store = createEmptyStore();
  const result = importText(store, text, choices);
  const { books, shelves, activity } = store.getState();
  const shelfNames = shelves.filter(({ kind }) => kind === 'custom').map(({ name }) => name);
  return { ...result, books, shelfNames, activity };
}

function importFixtureBook(fileName: string, title: string) {
  const { books } = importLibrary(readFixtureText(`import/${fileName}`));
  return books.find((book) => book.title === title);
}

describe('reading history', () => {
  it.each([
    [
      'storygraph.csv',
      'This Is How You Lose the Time War',
      ['2022-02-01 2022-02-09 finished', '2024-03-02 2024-03-17 finished'],
    ],
    ['storygraph.csv', 'Homegoing', ['2025-01-06 null inProgress']],
    ['storygraph.csv', 'The Luminaries', ['2023-01-02 2023-02-11 dnf']],
    ['goodreads-31-columns.csv', 'Middlemarch', ['null null finished', 'null 2019-12-31 finished']],
    ['goodreads-31-columns.csv', 'Stoner', ['null null finished']],
    ['goodreads-31-columns.csv', 'Beloved', ['null 2016-05-20 finished', 'null null inProgress']],
    ['goodreads-23-columns-isbn.csv', 'Kindred', ['null null inProgress']],
    ['bookwyrm.csv', 'Roadside Picnic', ['2023-04-01 2023-04-12 finished']],
  ])('keeps the reads in %s of %s', (fileName, title, expectedReads) => {
    const book = importFixtureBook(fileName, title);

    expect(
      book?.readThroughs.map(
        ({ startedOn, endedOn, outcome }) => `${startedOn} ${endedOn} ${outcome}`,
      ),
    ).toEqual(expectedReads);
  });

  it('creates no session or streak day', () => {
    const { activity } = importLibrary(readFixtureText('import/openreads-19-columns.csv'));

    expect(activity.allTime).toMatchObject({ streakSessionCount: 0, loggedPages: 0, minutes: 0 });
  });
});

describe('details', () => {
  it('keeps a review and private notes as plain-text notes', () => {
    const { books } = importLibrary('Title,My Review,Private Notes\nEmma,<i>Sharp</i>,From Ada');

    expect(books[0]?.notes.map(({ body }) => body)).toEqual(['Sharp', 'From Ada']);
  });

  it('keeps the date added, format and moods', () => {
    const text = 'Title,Date Added,Format,Moods\nEmma,2020/01/15,audio,"funny, lighthearted"';

    expect(importLibrary(text).books[0]).toMatchObject({
      addedAt: new Date('2020-01-15T12:00:00').toISOString(),
      format: 'audio',
      moods: ['funny', 'lighthearted'],
    });
  });

  it.each([
    ['Liu Cixin (刘慈欣)', ['Liu Cixin (刘慈欣)']],
    ['E. M. Forster (Edward Morgan)', ['E. M. Forster (Edward Morgan)']],
    ['Ken Liu (Translator)', []],
    ['Ken Liu (Übersetzer)', []],
    ['Ken Liu (Editors)', []],
    ['Ken Liu (trans.)', []],
    ['Ken Liu (editor/Foreword)', []],
  ])('reads the author %s as %j', (name, expectedAuthors) => {
    const { books } = importLibrary(`Title,Author\nEmma,${name}`);

    expect(books[0]?.authors).toEqual(expectedAuthors);
  });

  it('keeps a suffix with its author', () => {
    const { books } = importLibrary('Title,Authors\nStride,"Martin Luther King, Jr., C. Carson"');

    expect(books[0]?.authors).toEqual(['Martin Luther King, Jr.', 'C. Carson']);
  });

  it('reads full-width digits', () => {
    expect(importLibrary('Title,Pages\nこころ,３８４').books[0]?.pageCount).toBe(384);
  });

  it('names the row, column and cause of an unreadable value', () => {
    expect(importLibrary('Title,My Rating\nEmma,7').warnings).toEqual([
      { rowNumber: 2, title: 'Emma', column: 'My Rating', cause: "“7” isn't a rating from 0 to 5" },
    ]);
  });

  it.each([
    ['Les Mis\ufffdrables,Victor Hugo', 'CSV UTF-8'],
    ['Girl, Woman, Other,Bernardine Evaristo', 'more cells than there are columns'],
    ['Total,', 'a total'],
  ])('fails the row %s', (row, expectedCause) => {
    const { failures } = importLibrary(`Title,Author\n${row}`);

    expect(failures).toMatchObject([
      { rowNumber: 2, cause: expect.stringContaining(expectedCause) },
    ]);
  });
});

describe('shelves', () => {
  const TAGGED_ROWS = 'Title,Tags\nEmma,"classics, signed"\nKim,Classics';

  it('creates one shelf for each tag', () => {
    expect(importLibrary(TAGGED_ROWS).shelfNames).toEqual(['classics', 'signed']);
  });

  it('keeps the tags beyond shelfLimit in a note', () => {
    const { books, shelfNames } = importLibrary(TAGGED_ROWS, { shelfLimit: 1 });

    expect(shelfNames).toEqual(['classics']);
    expect(books[0]?.notes).toMatchObject([{ body: 'Tags: signed' }]);
  });

  it('renames a tag that has the name of a system shelf', () => {
    expect(importLibrary('Title,Tags\nEmma,all').shelfNames).toEqual(['all (imported)']);
  });

  it('keeps an owned to-read book off the wishlist', () => {
    const text = 'Title,Status,Owned\nEmma,to-read,Yes\nKim,to-read,No';

    const { books } = importLibrary(text, { toReadStatus: 'wishlist' });

    expect(books.map(({ status }) => status)).toEqual(['tbr', 'wishlist']);
  });
});
