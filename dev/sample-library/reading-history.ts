import type { Book } from '@/domain/books/book';
import { addLocalDays, type LocalDate, MS_PER_MINUTE } from '@/domain/local-date';
import type { ReadThrough, Session } from '@/domain/reading/session';

import type { RandomInteger } from './seeded-random';

interface HistoryOptions {
  outcome: ReadThrough['outcome'];
  lastDate: LocalDate;
  lastPage: number;
  sessionCount: number;
}

/** Generates one read-through with a session on each day up to `lastDate`. */
export function generateReadingHistory(
  { outcome, lastDate, lastPage, sessionCount }: HistoryOptions,
  createId: () => string,
  getRandomInteger: RandomInteger,
): Pick<Book, 'readThroughs' | 'sessions'> {
  const startedOn = addLocalDays(lastDate, 1 - sessionCount);
  const endedOn = outcome === 'inProgress' ? null : lastDate;
  const readThrough = { id: createId(), startedOn, endedOn, outcome, startPage: 0 };

  const sessions: Session[] = [];
  let startPage = 0;
  for (let index = 0; index < sessionCount; index += 1) {
    const remainingCount = sessionCount - index;
    const variation = remainingCount === 1 ? 1 : getRandomInteger(60, 140) / 100;
    const pageCount = Math.round(((lastPage - startPage) / remainingCount) * variation);
    const minutes = Math.round((pageCount * 60) / getRandomInteger(36, 54));
    const date = addLocalDays(startedOn, index);
    const startedAt = new Date(`${date}T07:00:00`);
    sessions.push({
      id: createId(),
      readThroughId: readThrough.id,
      startPage,
      endPage: startPage + pageCount,
      minutes,
      startedAt: startedAt.toISOString(),
      endedAt: new Date(startedAt.getTime() + minutes * MS_PER_MINUTE).toISOString(),
      startLocalDate: date,
      endLocalDate: date,
    });
    startPage += pageCount;
  }
  return { readThroughs: [readThrough], sessions };
}
