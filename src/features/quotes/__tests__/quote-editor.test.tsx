import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote, buildSession } from '@test/builders/book';
import { openJournal } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, selectTab } from '@test/user-actions';

const EMMA = buildBook({ title: 'Emma' });
const CURRENT_BOOK = buildBook({ status: 'reading', sessions: [buildSession({ endPage: 198 })] });

async function openNewQuote(books = [buildBook()]) {
  const app = await renderApp({ books });
  await selectTab('Quotes');
  await pressButton('Add quote');
  return app;
}

async function openExistingQuote() {
  const app = await renderApp({ books: [buildBook({ quotes: [buildQuote()] }), EMMA] });
  await selectTab('Quotes');
  await pressButton('Quote options');
  await pressButton('Edit');
  return app;
}

it('saves the text and page to the chosen book', async () => {
  const { readLibrary } = await openNewQuote([EMMA, buildBook()]);

  await pressButton('Choose a book');
  await pressButton('Emma');
  await fillField('Quote', ' Badly done! ');
  await fillField('Page', '301');
  await pressButton('Save');

  expect(readLibrary().books[0].quotes).toMatchObject([
    { text: 'Badly done!', page: 301, fromPhoto: false },
  ]);
});

it('clears the default page when another book is chosen', async () => {
  await openNewQuote([CURRENT_BOOK, EMMA]);

  await pressButton('Book: Salt Roads');
  await pressButton('Emma');

  expect(screen.getByLabelText('Page')).toHaveDisplayValue('');
});

it('keeps a typed page when another book is chosen', async () => {
  await openNewQuote([CURRENT_BOOK, EMMA]);
  await fillField('Page', '12');

  await pressButton('Book: Salt Roads');
  await pressButton('Emma');

  expect(screen.getByLabelText('Page')).toHaveDisplayValue('12');
});

it('fills in the book and page from the journal', async () => {
  await renderApp({ books: [CURRENT_BOOK, EMMA] });
  await openJournal('Salt Roads');

  await pressButton('Add quote');

  expect(screen.getByRole('button', { name: 'Book: Salt Roads' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Page')).toHaveDisplayValue('198');
});

it('fills in the book and page from a running timer', async () => {
  await renderApp({ books: [CURRENT_BOOK, EMMA] });
  await openJournal('Salt Roads');
  await pressButton('Start timer');

  await pressButton('Add quote');

  expect(screen.getByRole('button', { name: 'Book: Salt Roads' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Page')).toHaveDisplayValue('198');
});

it('counts an emoji as one character', async () => {
  await openNewQuote();

  await fillField('Quote', 'Fox 🦊');

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});

it.each([
  ['Enter the quote first.', '  ', ''],
  ['A quote holds up to 2,000 characters.', 'a'.repeat(2001), ''],
  ['This book has 320 pages.', 'A line', '321'],
])('rejects a save with the error "%s"', async (expectedError, text, page) => {
  const { readLibrary } = await openNewQuote();
  await fillField('Quote', text);
  await fillField('Page', page);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(readLibrary().books[0].quotes).toEqual([]);
});

it('asks for the book when none is chosen', async () => {
  await openNewQuote([EMMA, buildBook()]);
  await fillField('Quote', 'A line');

  await pressButton('Save');

  expect(screen.getByText('Choose the book that this quote is from.')).toBeOnTheScreen();
});

it('asks before leaving with unsaved text', async () => {
  await openNewQuote();
  await fillField('Quote', 'A line');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the text when the write fails', async () => {
  const { services } = await openNewQuote();
  await fillField('Quote', 'A line');
  services.storage.failAfterWrites(0);

  await pressButton('Save');

  expect(screen.getByText("That didn't save")).toBeOnTheScreen();
  expect(screen.getByLabelText('Quote')).toHaveDisplayValue('A line');
});

it('edits a quote', async () => {
  const { readLibrary } = await openExistingQuote();

  await fillField('Quote', 'Corrected');
  await pressButton('Save');

  expect(readLibrary().books[0].quotes).toMatchObject([{ text: 'Corrected', page: 141 }]);
});

it('moves a quote to another book', async () => {
  const { readLibrary } = await openExistingQuote();

  await pressButton('Book: Salt Roads');
  await pressButton('Emma');
  await pressButton('Save');

  expect(readLibrary().books).toMatchObject([{ quotes: [] }, { quotes: [{ page: 141 }] }]);
});
