import { findNewBadgeCodes } from '@/domain/badges/find-new-badge-codes';
import { type Book, BOOK_STATUSES, type BookStatus } from '@/domain/books/book';
import { createBook } from '@/domain/books/create-book';
import type { ChangeContext } from '@/domain/change-context';
import {
  addLocalDays,
  getYearKey,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/domain/local-date';
import { buildActivity } from '@/domain/reading/activity';
import { listReadingDays } from '@/domain/reading/streak';
import { DEFAULT_SHELF_THEME_ID, type Shelf, SYSTEM_SHELVES } from '@/domain/shelves/shelf';

import { createIdGenerator } from '../create-id-generator';
import type { LibrarySeed } from './library-seed';
import { generateReadingHistory } from './reading-history';
import {
  SAMPLE_BORROWERS_BY_TITLE,
  SAMPLE_NOTES_BY_TITLE,
  SAMPLE_QUOTES_BY_TITLE,
} from './sample-annotations';
import { SAMPLE_BOOKS, SAMPLE_SERIES, SAMPLE_SHELVES, type SampleBook } from './sample-books';
import { SAMPLE_ISBN_BY_TITLE } from './sample-isbns';
import { createSeededRandom } from './seeded-random';

const DAYS_BETWEEN_FINISHES = 17;

/** Builds a reader's library of the past 18 months, with its dates relative to `now`. */
export function createSampleLibrary(now: Date): LibrarySeed {
  const context: ChangeContext = { now, createId: createIdGenerator('sample-') };
  const today = toLocalDate(now);
  const books = BOOK_STATUSES.flatMap((status) =>
    SAMPLE_BOOKS[status].map((sampleBook, index) => buildBook(sampleBook, status, index, context)),
  );
  const activity = buildActivity(books);
  const badgeCodes = findNewBadgeCodes([], activity, listReadingDays(activity));

  return {
    books,
    shelves: [
      ...SYSTEM_SHELVES,
      ...SAMPLE_SHELVES.map(({ name }, index) => buildShelf(name, index)),
    ],
    series: SAMPLE_SERIES.map(({ name, totalVolumes }) => ({
      id: name,
      name,
      totalVolumes,
      followed: true,
    })),
    goals: [
      {
        id: context.createId(),
        type: 'books',
        target: 20,
        period: 'year',
        start: `${getYearKey(today)}-01-01`,
        active: true,
      },
    ],
    badges: badgeCodes.map((code) => ({ code, earnedAt: now.toISOString(), finish: 'standard' })),
  };
}

function buildShelf(name: string, index: number): Shelf {
  const order = SYSTEM_SHELVES.length + index;
  return {
    id: name,
    name,
    kind: 'custom',
    order,
    themeId: DEFAULT_SHELF_THEME_ID,
    sortOrder: 'manual',
  };
}

function buildBook(
  [title, author, pageCount, genre, mood]: SampleBook,
  status: BookStatus,
  index: number,
  context: ChangeContext,
): Book {
  const ageInDays = status === 'reading' ? 0 : 14 + index * DAYS_BETWEEN_FINISHES;
  const lastDate = addLocalDays(toLocalDate(context.now), -ageInDays);
  const series = SAMPLE_SERIES.find(({ titles }) => titles.includes(title));
  return createBook(
    {
      title,
      authors: [author],
      isbn13: SAMPLE_ISBN_BY_TITLE[title],
      pageCount,
      genre,
      moods: [mood],
      status,
      source: 'manual',
      rating: status === 'finished' ? 5 - (index % 4) / 2 : null,
      seriesId: series?.name,
      seriesNumber: series && series.titles.indexOf(title) + 1,
      shelfIds: SAMPLE_SHELVES.filter(({ titles }) => titles.includes(title)).map(
        ({ name }) => name,
      ),
      addedAt: parseLocalDate(addLocalDays(lastDate, -20)).toISOString(),
      ...buildHistory(status, pageCount, lastDate, context),
      ...buildAnnotations(title, addLocalDays(lastDate, -3), context),
    },
    context,
  );
}

function buildHistory(
  status: BookStatus,
  pageCount: number,
  lastDate: LocalDate,
  { createId }: ChangeContext,
): Partial<Book> {
  if (status === 'wishlist' || status === 'tbr') return {};
  const lastPage = Math.round(pageCount * { reading: 0.62, finished: 1, dnf: 0.15 }[status]);
  const outcome = status === 'reading' ? 'inProgress' : status;
  const sessionCount = Math.ceil(lastPage / 28);
  return generateReadingHistory(
    { outcome, lastDate, lastPage, sessionCount },
    createId,
    createSeededRandom(pageCount),
  );
}

function buildAnnotations(
  title: string,
  date: LocalDate,
  { createId }: ChangeContext,
): Partial<Book> {
  const createdAt = parseLocalDate(date).toISOString();
  const borrower = SAMPLE_BORROWERS_BY_TITLE[title];
  return {
    quotes: SAMPLE_QUOTES_BY_TITLE[title]?.map(([page, text]) => ({
      id: createId(),
      text,
      page,
      createdAt,
      fromPhoto: false,
    })),
    notes: SAMPLE_NOTES_BY_TITLE[title]?.map(([page, body]) => ({
      id: createId(),
      body,
      page,
      createdAt,
    })),
    loans:
      borrower === undefined ? [] : [{ id: createId(), borrower, lentAt: date, returnedAt: null }],
  };
}
