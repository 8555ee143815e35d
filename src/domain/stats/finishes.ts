import type { Book } from '../books/book';
import type { LocalDate } from '../local-date';
import type { PeriodKey } from '../period';

/** One finished read-through. A book that was read twice has two. */
export interface Finish {
  book: Book;
  readThroughId: string;
  date: LocalDate;
}

/** Returns the read-throughs behind the period's `finishedCount`, in no particular order. */
export function listFinishes(books: readonly Book[], periodKey: PeriodKey): Finish[] {
  const finishes: Finish[] = [];
  for (const book of books) {
    for (const { id, outcome, endedOn } of book.readThroughs) {
      if (outcome === 'finished' && endedOn?.startsWith(periodKey)) {
        finishes.push({ book, readThroughId: id, date: endedOn });
      }
    }
  }
  return finishes;
}
