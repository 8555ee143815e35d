import { z } from 'zod';

import { localDateSchema, timestampSchema } from '../local-date';

/** One pass through a book. A re-read adds another, so it never erases an earlier year. */
export const readThroughSchema = z.object({
  id: z.string(),
  startedOn: localDateSchema.nullable(),
  endedOn: localDateSchema.nullable(),
  outcome: z.enum(['inProgress', 'finished', 'dnf']),
  /** The page reached before logging began. Pages up to it count toward nothing. */
  startPage: z.int().nonnegative(),
});
export type ReadThrough = z.infer<typeof readThroughSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  readThroughId: z.string(),
  startPage: z.int().nonnegative(),
  endPage: z.int().nonnegative(),
  /** Set on a session of zero pages whose `endPage` the reader entered. */
  hasEnteredEndPage: z.literal(true).optional(),
  minutes: z.int().nonnegative().nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  startLocalDate: localDateSchema,
  endLocalDate: localDateSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** Such a session states no position of its own, so it follows the session before it. */
export function isMinutesOnly(session: Session): boolean {
  const { startPage, endPage, minutes, hasEnteredEndPage } = session;
  return minutes !== null && endPage === startPage && !hasEnteredEndPage;
}
