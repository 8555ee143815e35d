import type { Book } from './book';
import { createReadThroughsForStatus } from './book-status';
import type { ChangeContext } from '../change-context';
import { findLatestFinishDate } from '../reading/read-throughs';

export type NewBook = Pick<Book, 'title' | 'status' | 'source'> &
  Partial<Omit<Book, 'id' | 'updatedAt' | 'finishedAt'>>;

/** Without `readThroughs`, a book gets the one that its status implies, dated today. */
export function createBook(fields: NewBook, context: ChangeContext): Book {
  const timestamp = context.now.toISOString();
  const readThroughs = fields.readThroughs ?? createReadThroughsForStatus(fields.status, context);
  return {
    id: context.createId(),
    title: fields.title,
    authors: fields.authors ?? [],
    isbn13: fields.isbn13 ?? null,
    pageCount: fields.pageCount ?? null,
    coverUri: fields.coverUri ?? null,
    genre: fields.genre ?? null,
    seriesId: fields.seriesId ?? null,
    seriesNumber: fields.seriesNumber ?? null,
    status: fields.status,
    rating: fields.rating ?? null,
    shelfIds: fields.shelfIds ?? [],
    sortIndexByShelfId: fields.sortIndexByShelfId ?? {},
    moods: fields.moods ?? [],
    estMinutes: fields.estMinutes ?? null,
    source: fields.source,
    externalId: fields.externalId ?? null,
    owned: fields.status !== 'wishlist' && (fields.owned ?? true),
    format: fields.format ?? 'print',
    durationMinutes: fields.durationMinutes ?? null,
    addedAt: fields.addedAt ?? timestamp,
    updatedAt: timestamp,
    finishedAt: findLatestFinishDate(readThroughs),
    readThroughs,
    sessions: fields.sessions ?? [],
    quotes: fields.quotes ?? [],
    quoteCards: fields.quoteCards ?? [],
    notes: fields.notes ?? [],
    loans: fields.loans ?? [],
  };
}
