import { screen } from '@testing-library/react-native';

import { parseLocalDate } from '@/domain/local-date';
import { buildBook } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildLoan } from '@test/builders/journal';
import { renderJournal } from '@test/journeys/journal';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, selectTab } from '@test/user-actions';

const RETURNED_LOAN = buildLoan({
  borrower: 'Book club',
  lentAt: '2026-02-01',
  returnedAt: '2026-03-04',
});
const LENT_BOOK = buildBook({ title: 'Circe', loans: [buildLoan()] });
const RETURNED_BOOK = buildBook({ title: 'Emma', loans: [RETURNED_LOAN] });

async function openLoans(books = [LENT_BOOK, RETURNED_BOOK]) {
  await renderApp({ books });
  await selectTab('Profile');
  await pressButton('Loans');
}

describe("a journal's Loan section", () => {
  it('records the borrower and the date lent', async () => {
    const { readBook, services } = await renderJournal();
    await pressButton('Lend');
    await fillField('Borrower', 'Mum');
    await pressButton('Date lent: Today');
    await services.dateTimePicker.selectDate(parseLocalDate('2026-10-01'));

    await pressButton('Save');

    expect(readBook()?.loans).toMatchObject([
      { borrower: 'Mum', lentAt: '2026-10-01', returnedAt: null },
    ]);
  });

  it('requires a borrower', async () => {
    await renderJournal();
    await pressButton('Lend');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter who borrowed it.');
  });

  it('fills in a suggested borrower', async () => {
    await renderJournal({}, { books: [RETURNED_BOOK] });
    await pressButton('Lend');

    await pressControl('radio', 'Book club');

    expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Book club');
  });

  it('edits the open loan instead of adding a second', async () => {
    const { readBook } = await renderJournal(LENT_BOOK);
    await pressButton('Lent to Mum');
    await fillField('Borrower', 'Dad');

    await pressButton('Save');

    expect(readBook()?.loans).toMatchObject([{ borrower: 'Dad' }]);
  });

  it('closes the loan today on Returned', async () => {
    const { readBook } = await renderJournal(LENT_BOOK);

    await pressButton('Returned: Circe');

    expect(readBook()?.loans).toMatchObject([{ returnedAt: TODAY }]);
  });

  it('lists earlier loans', async () => {
    await renderJournal(RETURNED_BOOK);

    expect(screen.getByText('1 Feb – 4 Mar')).toBeOnTheScreen();
  });

  it('removes an earlier loan', async () => {
    const { readBook } = await renderJournal(RETURNED_BOOK);

    await pressButton('Remove the loan to Book club');

    expect(readBook()?.loans).toEqual([]);
  });
});

describe('the Loans screen', () => {
  it('lists only the books that are out', async () => {
    await openLoans();

    expect(screen.getByText('Since 5 Oct · 4 days')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Emma' })).not.toBeOnTheScreen();
  });

  it('moves a returned book to the history', async () => {
    await openLoans();

    await pressButton('Returned: Circe');
    await selectTab('History, 2');

    expect(screen.getByText('Returned by Mum')).toBeOnTheScreen();
  });

  it('reopens the loan on Undo', async () => {
    await openLoans();
    await pressButton('Returned: Circe');

    await pressButton('Undo');

    expect(screen.getByText('With Mum')).toBeOnTheScreen();
  });

  it('shows the empty state when nothing is out', async () => {
    await openLoans([]);

    expect(screen.getByRole('heading', { name: 'Every book is home' })).toBeOnTheScreen();
  });
});
