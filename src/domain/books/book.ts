import { z } from 'zod';

import { localDateSchema, timestampSchema } from '../local-date';
import { quoteCardSchema, quoteSchema } from '../quotes/quote';
import { readThroughSchema, sessionSchema } from '../reading/session';

export const BOOK_STATUSES = ['wishlist', 'tbr', 'reading', 'finished', 'dnf'] as const;
export type BookStatus = (typeof BOOK_STATUSES)[number];

export const BOOK_FORMATS = ['print', 'ebook', 'audio'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

const noteSchema = z.object({
  id: z.string(),
  body: z.string(),
  page: z.int().nonnegative().nullable(),
  createdAt: timestampSchema,
  /** The `hashText` of an imported clipping, which identifies it after an edit. */
  sourceHash: z.int().optional(),
});
export type Note = z.infer<typeof noteSchema>;

const loanSchema = z.object({
  id: z.string(),
  borrower: z.string(),
  lentAt: localDateSchema,
  returnedAt: localDateSchema.nullable(),
});
export type Loan = z.infer<typeof loanSchema>;

/** A book and everything recorded about it. It is stored under one key, so a change is atomic. */
export const bookSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  authors: z.array(z.string()),
  isbn13: z.string().nullable(),
  pageCount: z.int().positive().nullable(),
  /** An HTTPS URL from the catalogue, or a path relative to the document directory. */
  coverUri: z.string().nullable(),
  genre: z.string().nullable(),
  seriesId: z.string().nullable(),
  seriesNumber: z.number().nonnegative().nullable(),
  status: z.enum(BOOK_STATUSES),
  rating: z.number().min(0.5).max(5).multipleOf(0.5).nullable(),
  /** Custom shelves only. `status` determines the system shelf. */
  shelfIds: z.array(z.string()),
  /** Has an entry only for a shelf on which the reader has moved the book. */
  sortIndexByShelfId: z.record(z.string(), z.number()),
  moods: z.array(z.string()),
  /** The reader's own estimate of the reading time, which overrides the estimate from pace. */
  estMinutes: z.int().positive().nullable(),
  source: z.enum(['search', 'scan', 'manual', 'import', 'photo']),
  externalId: z.string().nullable(),
  owned: z.boolean(),
  format: z.enum(BOOK_FORMATS),
  /** The length of an audiobook. */
  durationMinutes: z.int().positive().nullable(),
  addedAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The latest `endedOn` of the finished read-throughs. */
  finishedAt: localDateSchema.nullable(),
  /** Oldest first. Only the last can be in progress. */
  readThroughs: z.array(readThroughSchema),
  /** Oldest first. */
  sessions: z.array(sessionSchema),
  quotes: z.array(quoteSchema),
  quoteCards: z.array(quoteCardSchema),
  notes: z.array(noteSchema),
  loans: z.array(loanSchema),
  /** The `sourceHash` of each imported quote or note that was deleted or moved to another book. */
  removedClippingHashes: z.array(z.int()).optional(),
});
export type Book = z.infer<typeof bookSchema>;
