import { excludeLibraryBooks, type SuggestedBook } from './suggested-book';
import { getAuthorKey } from '../books/author-match';
import type { Book } from '../books/book';
import type { Series } from '../series/series';
import {
  compareSeriesNumbers,
  findHighestNumber,
  findMissingNumbers,
  listVolumes,
} from '../series/series-volumes';
import { getSurname } from '../shelves/author-name';

/**
 * Returns the volumes that the library lacks, in order. A gap in the numbering that
 * `catalogueVolumes` does not fill gets a title made from its number.
 */
export function listMissingVolumes(
  series: Series,
  libraryBooks: readonly Book[],
  catalogueVolumes: readonly SuggestedBook[],
): SuggestedBook[] {
  const seriesBooks = listVolumes(libraryBooks, series.id);
  const knownVolumes = isByOtherAuthors(catalogueVolumes, seriesBooks) ? [] : catalogueVolumes;
  const libraryNumbers = new Set(seriesBooks.map((book) => book.seriesNumber));
  const knownNumbers = new Set(knownVolumes.map((volume) => volume.seriesNumber));

  const titledVolumes = excludeLibraryBooks(knownVolumes, libraryBooks)
    .filter(({ seriesNumber }) => seriesNumber === null || !libraryNumbers.has(seriesNumber))
    .map((volume) => ({ ...volume, seriesName: series.name }));
  const untitledVolumes = findMissingNumbers(series, seriesBooks)
    .filter((seriesNumber) => !knownNumbers.has(seriesNumber))
    .map((seriesNumber) => buildUntitledVolume(series, seriesNumber, seriesBooks[0]));
  return [...titledVolumes, ...untitledVolumes].sort(compareSeriesNumbers);
}

/** Returns the total that `missingVolumes` imply, when the library knew of fewer. */
export function suggestTotalVolumes(
  series: Series,
  libraryBooks: readonly Book[],
  missingVolumes: readonly SuggestedBook[],
): number | null {
  const knownTotal = Math.max(
    series.totalVolumes ?? 0,
    findHighestNumber(listVolumes(libraryBooks, series.id)),
  );
  const total = findHighestNumber(missingVolumes);
  return total > knownTotal ? total : null;
}

/** Unrelated series can share a name. */
function isByOtherAuthors(
  volumes: readonly SuggestedBook[],
  seriesBooks: readonly Book[],
): boolean {
  const listSurnames = ({ authors }: Pick<Book, 'authors'>): string[] =>
    authors.map((author) => getAuthorKey(getSurname(author)));
  const surnames = new Set(seriesBooks.flatMap(listSurnames));
  return surnames.size > 0 && !volumes.flatMap(listSurnames).some((name) => surnames.has(name));
}

function buildUntitledVolume(
  series: Series,
  seriesNumber: number,
  firstBook: Book | undefined,
): SuggestedBook {
  return {
    title: `${series.name}, Book ${seriesNumber}`,
    authors: firstBook?.authors ?? [],
    genre: firstBook?.genre ?? null,
    seriesName: series.name,
    seriesNumber,
    isbn13: null,
    pageCount: null,
    coverUrl: null,
    externalId: null,
  };
}
