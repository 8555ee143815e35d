import type { Book, Loan } from './book';
import type { ChangeContext } from '../change-context';
import { toLocalDate } from '../local-date';
import { compareText } from '../text/compare-text';
import { normalizeSearchText } from '../text/normalize-search-text';
import { removeRepeatedNames } from '../text/remove-repeated-names';

export type LoanFields = Pick<Loan, 'borrower' | 'lentAt'>;

export interface BookLoan {
  book: Book;
  loan: Loan;
}

/** A book has at most one open loan. */
export function findOpenLoan(book: Book): Loan | undefined {
  return book.loans.find((loan) => loan.returnedAt === null);
}

/** Opens a loan or, when one is open already, replaces its `fields`. */
export function lendBook(book: Book, fields: LoanFields, context: ChangeContext): Book {
  if (findOpenLoan(book) !== undefined) return updateOpenLoan(book, fields);
  const loan = { id: context.createId(), ...fields, returnedAt: null };
  return { ...book, loans: [...book.loans, loan] };
}

export function returnBook(book: Book, context: ChangeContext): Book {
  return updateOpenLoan(book, { returnedAt: toLocalDate(context.now) });
}

export function deleteLoan(book: Book, loanId: string): Book {
  return { ...book, loans: book.loans.filter((loan) => loan.id !== loanId) };
}

/** Sorted by `lentAt`, oldest first. */
export function listOpenLoans(books: readonly Book[]): BookLoan[] {
  return listLoans(books).filter(({ loan }) => loan.returnedAt === null);
}

/** Sorted by `lentAt`, newest first. */
export function listReturnedLoans(books: readonly Book[]): BookLoan[] {
  return listLoans(books)
    .filter(({ loan }) => loan.returnedAt !== null)
    .reverse();
}

/** Returns the distinct borrowers, most recent first. */
export function listBorrowers(books: readonly Book[]): string[] {
  const borrowers = listLoans(books).map(({ loan }) => loan.borrower);
  return removeRepeatedNames(borrowers.reverse(), normalizeSearchText);
}

function listLoans(books: readonly Book[]): BookLoan[] {
  return books
    .filter((book) => book.loans.length > 0)
    .flatMap((book) => book.loans.map((loan) => ({ book, loan })))
    .sort((first, second) => compareText(first.loan.lentAt, second.loan.lentAt));
}

function updateOpenLoan(book: Book, changes: Partial<Loan>): Book {
  const loans = book.loans.map((loan) =>
    loan.returnedAt === null ? { ...loan, ...changes } : loan,
  );
  return { ...book, loans };
}
