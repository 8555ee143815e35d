import { memoize } from './memoize';
import type { ParsedBook } from './parsed-row';
import type { Book } from '../books/book';
import { createBook } from '../books/create-book';
import type { ChangeContext } from '../change-context';
import type { PortableRecords } from '../library-records';
import { parseLocalDate } from '../local-date';
import { createSeries, type Series } from '../series/series';
import { createCustomShelf, type Shelf, SYSTEM_SHELVES } from '../shelves/shelf';

const SYSTEM_SHELF_KEYS = new Set(SYSTEM_SHELVES.map(({ name }) => name.toLowerCase()));

export interface ImportRecords {
  newSeries: Series[];
  newShelves: Shelf[];
  /** Its book can refer to `newSeries` and `newShelves`, so store those first. */
  buildBook: (row: ParsedBook) => Book;
}

/** Records are looked up by lower-case name. */
interface NamedRecords<Item> {
  newRecords: Item[];
  idByKey: Map<string, string>;
}

/** Only the tags in `shelfTags` become shelves. A book's other tags are kept in a note. */
export function buildImportRecords(
  rows: readonly ParsedBook[],
  shelfTags: readonly string[],
  library: Pick<PortableRecords, 'series' | 'shelves'>,
  context: ChangeContext,
): ImportRecords {
  const series = resolveSeries(rows, library.series, context);
  const shelves = resolveShelves(rows, shelfTags, library.shelves, context);
  const importedAt = context.now.toISOString();
  const convertToTimestamp = memoize((date) => parseLocalDate(date).toISOString());

  function buildBook(row: ParsedBook): Book {
    const addedAt = row.addedOn === null ? importedAt : convertToTimestamp(row.addedOn);
    const { shelfIds, noteBodies } = assignTags(row, shelves.idByKey);
    return createBook(
      {
        title: row.title,
        authors: row.authors,
        isbn13: row.isbn13,
        pageCount: row.pageCount,
        genre: row.genre,
        seriesId: row.seriesName === null ? null : series.idByKey.get(row.seriesName.toLowerCase()),
        seriesNumber: row.seriesNumber,
        status: row.status,
        rating: row.rating,
        shelfIds,
        moods: row.moods,
        source: 'import',
        owned: row.owned,
        format: row.format,
        durationMinutes: row.durationMinutes,
        addedAt,
        readThroughs: row.reads.map(({ startedOn, endedOn, outcome }) => {
          return { id: context.createId(), startedOn, endedOn, outcome, startPage: 0 };
        }),
        notes: noteBodies.map((body) => {
          return { id: context.createId(), body, page: null, createdAt: addedAt };
        }),
      },
      context,
    );
  }

  return { newSeries: series.newRecords, newShelves: shelves.newRecords, buildBook };
}

function assignTags(
  { tags, notes }: ParsedBook,
  shelfIdByKey: ReadonlyMap<string, string>,
): { shelfIds: string[]; noteBodies: string[] } {
  const shelfIds: string[] = [];
  const otherTags: string[] = [];
  for (const tag of tags) {
    const shelfId = shelfIdByKey.get(getShelfName(tag).toLowerCase());
    if (shelfId === undefined) otherTags.push(tag);
    else shelfIds.push(shelfId);
  }
  const noteBodies = otherTags.length === 0 ? notes : [...notes, `Tags: ${otherTags.join(', ')}`];
  return { shelfIds, noteBodies };
}

function resolveSeries(
  rows: readonly ParsedBook[],
  existingSeries: readonly Series[],
  context: ChangeContext,
): NamedRecords<Series> {
  const idByKey = indexIdsByName(existingSeries);
  const newRecords: Series[] = [];
  for (const { seriesName } of rows) {
    if (seriesName === null || idByKey.has(seriesName.toLowerCase())) continue;
    const series = createSeries(seriesName, context);
    idByKey.set(seriesName.toLowerCase(), series.id);
    newRecords.push(series);
  }
  return { newRecords, idByKey };
}

function resolveShelves(
  rows: readonly ParsedBook[],
  shelfTags: readonly string[],
  existingShelves: readonly Shelf[],
  context: ChangeContext,
): NamedRecords<Shelf> {
  const idByKey = indexIdsByName(existingShelves.filter(({ kind }) => kind === 'custom'));
  const usedTagKeys = new Set<string>();
  for (const { tags } of rows) {
    for (const tag of tags) usedTagKeys.add(tag.toLowerCase());
  }

  const newRecords: Shelf[] = [];
  for (const tag of shelfTags) {
    const name = getShelfName(tag);
    if (!usedTagKeys.has(tag.toLowerCase()) || idByKey.has(name.toLowerCase())) continue;
    // The latest new shelf has the highest `order`, so passing it alone keeps the loop linear.
    const precedingShelves = newRecords.length === 0 ? existingShelves : newRecords.slice(-1);
    const shelf = createCustomShelf(precedingShelves, name, context);
    idByKey.set(name.toLowerCase(), shelf.id);
    newRecords.push(shelf);
  }
  return { newRecords, idByKey };
}

/** Keeps a tag such as `wishlist` distinct from the system shelf of that name. */
function getShelfName(tag: string): string {
  return SYSTEM_SHELF_KEYS.has(tag.toLowerCase()) ? `${tag} (imported)` : tag;
}

function indexIdsByName(records: readonly (Series | Shelf)[]): Map<string, string> {
  return new Map(records.map(({ id, name }) => [name.toLowerCase(), id]));
}
