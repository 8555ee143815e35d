import type { Book, Loan } from './book';

/** A book has at most one open loan. */
export function findOpenLoan(book: Book): Loan | undefined {
  return book.loans.find((loan) => loan.returnedAt === null);
}
