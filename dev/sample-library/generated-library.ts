import type { Book, BookStatus } from '@/domain/books/book';
import { createBook } from '@/domain/books/create-book';
import type { ChangeContext } from '@/domain/change-context';
import { addLocalDays, parseLocalDate, toLocalDate } from '@/domain/local-date';
import { createSeries, type Series } from '@/domain/series/series';

import { createUuidGenerator } from '../create-id-generator';
import { generateReadingHistory } from './reading-history';
import { SAMPLE_BOOKS } from './sample-books';
import { createSeededRandom, pickRandom, type RandomInteger } from './seeded-random';

const HISTORY_DAY_COUNT = 3650;
const READING_BOOK_COUNT = 3;
const BOOKS_PER_SERIES = 25;
const VOLUMES_PER_SERIES = 5;
// Half of the books are finished, which gives five sessions per book overall.
const SESSIONS_PER_READ_THROUGH = 10;
const STATUS_CYCLE: BookStatus[] = ['finished', 'tbr', 'finished', 'tbr', 'finished', 'wishlist'];

const SOURCE_BOOKS = Object.values(SAMPLE_BOOKS).flat();
const WORDS = SOURCE_BOOKS.flatMap(([title]) => title.replace(/[:,]/g, '').split(' '));
const NAMES = SOURCE_BOOKS.flatMap(([, author]) => author.split(' '));

/** Generates a library of any size with ten years of history, for benchmarks and scale tests. */
export function generateLibrary(
  bookCount: number,
  now: Date,
  seed = 1,
): { books: Book[]; series: Series[] } {
  const getRandomInteger = createSeededRandom(seed);
  const context: ChangeContext = { now, createId: createUuidGenerator() };
  const series = Array.from({ length: Math.ceil(bookCount / BOOKS_PER_SERIES) }, (_, index) =>
    createSeries(`${generateText(2, getRandomInteger)} ${index + 1}`, context),
  );
  const books = Array.from({ length: bookCount }, (_, index) =>
    generateBook(index, series, context, getRandomInteger),
  );
  return { books, series };
}

function generateBook(
  index: number,
  allSeries: Series[],
  context: ChangeContext,
  getRandomInteger: RandomInteger,
): Book {
  const { createId } = context;
  const [, , pageCount, genre, mood] = pickRandom(SOURCE_BOOKS, getRandomInteger);
  const isReading = index < READING_BOOK_COUNT;
  const status = isReading ? 'reading' : (STATUS_CYCLE[index % STATUS_CYCLE.length] ?? 'tbr');
  const lastDate = addLocalDays(
    toLocalDate(context.now),
    isReading ? -1 : -getRandomInteger(1, HISTORY_DAY_COUNT),
  );
  const createdAt = parseLocalDate(lastDate).toISOString();
  const seriesNumber = (index % BOOKS_PER_SERIES) + 1;
  const series =
    seriesNumber <= VOLUMES_PER_SERIES
      ? allSeries[Math.floor(index / BOOKS_PER_SERIES)]
      : undefined;
  const historyOptions = {
    outcome: isReading ? 'inProgress' : 'finished',
    lastDate,
    lastPage: isReading ? Math.round(pageCount / 2) : pageCount,
    sessionCount: SESSIONS_PER_READ_THROUGH,
  } as const;
  const hasHistory = isReading || status === 'finished';

  return createBook(
    {
      title: generateText(getRandomInteger(2, 5), getRandomInteger),
      authors: [`${pickRandom(NAMES, getRandomInteger)} ${pickRandom(NAMES, getRandomInteger)}`],
      isbn13: index % 4 === 0 ? null : String(9_781_000_000_000 + index),
      pageCount,
      genre,
      moods: [mood],
      status,
      source: 'import',
      rating: hasHistory ? getRandomInteger(4, 10) / 2 : null,
      seriesId: series?.id,
      seriesNumber: series && seriesNumber,
      addedAt: createdAt,
      quotes: hasHistory
        ? [
            {
              id: createId(),
              text: generateText(getRandomInteger(8, 50), getRandomInteger),
              page: 10,
              createdAt,
              fromPhoto: false,
            },
          ]
        : [],
      notes:
        index % 5 === 0
          ? [
              {
                id: createId(),
                body: generateText(getRandomInteger(5, 40), getRandomInteger),
                page: null,
                createdAt,
              },
            ]
          : [],
      ...(hasHistory && generateReadingHistory(historyOptions, createId, getRandomInteger)),
    },
    context,
  );
}

function generateText(wordCount: number, getRandomInteger: RandomInteger): string {
  return Array.from({ length: wordCount }, () => pickRandom(WORDS, getRandomInteger)).join(' ');
}
