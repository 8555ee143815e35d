import { z } from 'zod';

import type { Book, Loan } from './book';
import type { ChangeContext } from '../change-context';
import {
  countDaysBetween,
  createDateFieldSchema,
  type LocalDate,
  toLocalDate,
} from '../local-date';
import { compareText } from '../text/compare-text';
import { formatShortDate } from '../text/format-date';
import { formatCount } from '../text/format-number';
import { filterNames, normalizeSearchText } from '../text/normalize-search-text';

const MAX_BORROWER_LENGTH = 100;
const MAX_SUGGESTION_COUNT = 4;

export type LoanFields = Pick<Loan, 'borrower' | 'lentAt'>;

export interface BookLoan {
  book: Book;
  loan: Loan;
}

export function createLoanFormSchema(today: LocalDate): z.ZodType<LoanFields, LoanFields> {
  return z.object({
    borrower: z
      .string()
      .trim()
      .min(1, 'Enter who borrowed it.')
      .max(MAX_BORROWER_LENGTH, `Keep the name to ${MAX_BORROWER_LENGTH} characters.`),
    lentAt: createDateFieldSchema(today),
  });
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
  const borrowersByKey = new Map<string, string>();
  for (const { loan } of listLoans(books).reverse()) {
    const key = normalizeSearchText(loan.borrower);
    if (!borrowersByKey.has(key)) borrowersByKey.set(key, loan.borrower);
  }
  return [...borrowersByKey.values()];
}

export function suggestBorrowers(borrowers: readonly string[], query: string): string[] {
  return filterNames(borrowers, query).slice(0, MAX_SUGGESTION_COUNT);
}

/** Gives `Since 5 Oct · 4 days` for an open loan and `5 Oct – 9 Oct` for a returned one. */
export function formatLoanPeriod({ lentAt, returnedAt }: Loan, today: LocalDate): string {
  const lentText = formatShortDate(lentAt, today);
  if (returnedAt !== null) return `${lentText} – ${formatShortDate(returnedAt, today)}`;
  const dayCount = countDaysBetween(lentAt, today);
  return dayCount <= 0 ? 'Since today' : `Since ${lentText} · ${formatCount(dayCount, 'day')}`;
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
