import type { Book } from '../books/book';
import { formatMood } from '../books/moods';
import { estimateMinutesLeft } from '../reading/reading-time';
import { compareText } from '../text/compare-text';
import { countNames } from '../text/count-names';

/** Assumed until the reader has timed a session. */
export const TYPICAL_PAGES_PER_HOUR = 40;

/** `minHours` is inclusive and `maxHours` exclusive. */
const TIME_RANGES = [
  { label: 'Under 3 h', minHours: 0, maxHours: 3 },
  { label: '3–6 h', minHours: 3, maxHours: 6 },
  { label: '6–10 h', minHours: 6, maxHours: 10 },
  { label: 'Over 10 h', minHours: 10, maxHours: Infinity },
];

export const FILTER_NAMES = ['mood', 'time', 'genre'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Each value is the label of a FilterOption, or null for any. */
export type NextReadFilters = Record<FilterName, string | null>;

export const NO_FILTERS: NextReadFilters = { mood: null, time: null, genre: null };

interface FilterOption {
  label: string;
  count: number;
}

export function filterCandidates(
  books: readonly Book[],
  filters: NextReadFilters,
  pagesPerHour: number,
): readonly Book[] {
  let candidates = books;
  for (const name of FILTER_NAMES) {
    const key = filters[name]?.toLowerCase();
    if (key === undefined) continue;
    candidates = candidates.filter((book) =>
      listFilterLabels(book, name, pagesPerHour).some((label) => label.toLowerCase() === key),
    );
  }
  return candidates;
}

/** Returns the values of one filter that `books` have. Every time range is listed, in order. */
export function listFilterOptions(
  books: readonly Book[],
  name: FilterName,
  pagesPerHour: number,
): FilterOption[] {
  const labels = books.flatMap((book) => listFilterLabels(book, name, pagesPerHour));
  const options = countNames(labels).map(({ name: label, count }) => ({ label, count }));
  if (name !== 'time')
    return options.sort((first, second) => compareText(first.label, second.label));
  return TIME_RANGES.map(
    ({ label }) => options.find((option) => option.label === label) ?? { label, count: 0 },
  );
}

function listFilterLabels(book: Book, name: FilterName, pagesPerHour: number): string[] {
  if (name === 'mood') return book.moods.map(formatMood);
  if (name === 'genre') return book.genre === null ? [] : [book.genre];

  const minutes = estimateMinutesLeft(book, pagesPerHour);
  if (minutes === null) return [];
  return TIME_RANGES.filter(
    ({ minHours, maxHours }) => minutes >= minHours * 60 && minutes < maxHours * 60,
  ).map(({ label }) => label);
}
