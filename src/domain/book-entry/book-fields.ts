import { type Book, BOOK_STATUSES } from '../books/book';
import { createReadThroughsForStatus } from '../books/book-status';
import { parseIsbn } from '../books/isbn';
import type { ChangeContext } from '../change-context';
import type { LocalDate } from '../local-date';
import type { ReadThrough } from '../reading/session';
import { ALL_BOOKS_SHELF_ID } from '../shelves/shelf';

/** The status and custom shelves of a new book. */
export type Destination = Pick<Book, 'status' | 'shelfIds'>;

type Edition = Pick<
  Book,
  'title' | 'authors' | 'isbn13' | 'pageCount' | 'genre' | 'seriesNumber'
> & {
  seriesName: string | null;
};

/** Everything that the book form sets. */
export type BookFields = Edition &
  Destination &
  Pick<Book, 'coverUri' | 'format' | 'durationMinutes' | 'estMinutes' | 'owned'> & {
    /** Applies to the `finished` status only. Null means that the date is unknown. */
    finishedOn: LocalDate | null;
  };

/** The book metadata from a search, scan or photo. A catalogue result has these properties. */
export interface BookDraft extends Partial<Edition> {
  source: Book['source'];
  coverUrl?: string | null;
  /** Set when the draft comes from the catalogue. */
  externalId?: string;
  isMissingFromCatalogue?: boolean;
  /** The duplicate that the reader has already seen and accepted. */
  copyOfBookId?: string;
}

/** Returns the destination for a book that is added while the shelf `shelfId` is open. */
export function getDestination(shelfId: string = ALL_BOOKS_SHELF_ID): Destination {
  const status = BOOK_STATUSES.find((candidate) => candidate === shelfId);
  const isCustomShelf = status === undefined && shelfId !== ALL_BOOKS_SHELF_ID;
  return { status: status ?? 'tbr', shelfIds: isCustomShelf ? [shelfId] : [] };
}

/** Turns a search that found nothing into the start of a manual entry. */
export function createDraftFromQuery(query: string): BookDraft {
  const isbn13 = parseIsbn(query);
  return isbn13 === null ? { source: 'manual', title: query.trim() } : { source: 'manual', isbn13 };
}

export function createBookFields(draft: BookDraft, destination: Destination): BookFields {
  const seriesName = draft.seriesName ?? null;
  return {
    title: draft.title ?? '',
    authors: draft.authors ?? [],
    isbn13: draft.isbn13 ?? null,
    pageCount: draft.pageCount ?? null,
    genre: draft.genre ?? null,
    seriesName,
    seriesNumber: seriesName === null ? null : (draft.seriesNumber ?? null),
    coverUri: draft.coverUrl ?? null,
    status: destination.status,
    shelfIds: destination.shelfIds,
    finishedOn: null,
    format: 'print',
    durationMinutes: null,
    estMinutes: null,
    owned: true,
  };
}

/** Returns the read-through that an entered status implies. Only a finish has an entered date. */
export function createEnteredReadThroughs(
  { status, finishedOn }: Pick<BookFields, 'status' | 'finishedOn'>,
  context: ChangeContext,
): ReadThrough[] {
  return createReadThroughsForStatus(status, context).map((readThrough) => ({
    ...readThrough,
    endedOn: status === 'finished' ? finishedOn : null,
  }));
}
