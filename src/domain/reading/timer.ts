import { z } from 'zod';

import { timestampSchema } from '../local-date';

/** Elapsed time is derived from these instants, so the timer needs no running process. */
export const timerSchema = z.object({
  bookId: z.string(),
  startedAt: timestampSchema,
  /** The total length of the completed pauses. */
  pausedMs: z.number().nonnegative(),
  running: z.boolean(),
  pausedAt: timestampSchema.nullable(),
});
export type TimerState = z.infer<typeof timerSchema>;

/** Never negative, also after the device's clock is set back. */
export function calculateElapsedMs(timer: TimerState, now: Date): number {
  const endMs = timer.pausedAt === null ? now.getTime() : Date.parse(timer.pausedAt);
  return Math.max(0, endMs - Date.parse(timer.startedAt) - timer.pausedMs);
}
