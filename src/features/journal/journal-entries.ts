import type { Book, Note } from '@/domain/books/book';
import type { Quote } from '@/domain/quotes/quote';
import type { Session } from '@/domain/reading/session';
import type { JournalEntryKind } from '@/types/routes/journal-routes';

export type JournalEntry = Session | Quote | Note;

export const ENTRY_KINDS: readonly JournalEntryKind[] = ['sessions', 'quotes', 'notes'];

export const ENTRY_KIND_LABELS: Record<JournalEntryKind, string> = {
  sessions: 'Sessions',
  quotes: 'Quotes',
  notes: 'Notes',
};

/** Newest first. */
export function listJournalEntries(book: Book, kind: JournalEntryKind): JournalEntry[] {
  return [...book[kind]].reverse();
}
