import { z } from 'zod';

import type { SnapshotBook } from './snapshot';
import { type Timestamp, timestampSchema } from '../local-date';

const MAX_NAME_LENGTH = 40;

/** The summary of a shelf that someone shared with this phone. */
export const savedShelfSchema = z.object({
  code: z.string(),
  /** Chosen by the viewer, because a snapshot does not identify its owner. Empty until then. */
  name: z.string(),
  bookCount: z.int(),
  checkedAt: timestampSchema,
  isRevoked: z.boolean(),
});
export type SavedShelf = z.infer<typeof savedShelfSchema>;

export interface AvailableShelfCopy {
  isRevoked: false;
  books: readonly SnapshotBook[];
  etag?: string;
  /** When the server last confirmed `books`. It is the age that the viewer sees. */
  checkedAt: Timestamp;
  /** When the owner last changed `books`. A stored copy can lack it until the next download. */
  updatedAt?: Timestamp;
}

/** The server's last answer for a code. It does not tell a revoked code from an unknown one. */
export type ShelfCopy = AvailableShelfCopy | { isRevoked: true };

export const savedShelfNameFormSchema = z.object({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});
