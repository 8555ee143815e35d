import type { BadgeCode } from '@/constants/badges';

export type ReadingRoutes = {
  /** With `sessionId`, it edits that session. */
  LogProgress: { bookId: string; sessionId?: string };
  /** Offers to log the remaining pages before finishing. */
  FinishBook: { bookId: string };
  Timer: undefined;
  /** Without `finishedBookId`, it celebrates the badges alone. */
  Celebration: { finishedBookId?: string; badgeCodes: BadgeCode[] };
  ReadingCalendar: undefined;
  Reminder: undefined;
};
