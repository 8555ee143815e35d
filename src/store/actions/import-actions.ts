import type { BadgeCode } from '@/constants/badges';
import type { NameCount } from '@/domain/import/analyze-table';
import { buildImportRecords, type ImportRecords } from '@/domain/import/build-records';
import type { ImportChoices } from '@/domain/import/import-choices';
import { parseRow } from '@/domain/import/parse-row';
import type { ParsedRow } from '@/domain/import/parsed-row';
import { type ImportPlan, planImport } from '@/domain/import/plan-import';
import type { ImportTable } from '@/domain/import/read-table';
import { createParseContext } from '@/domain/import/row-reader';
import { toLocalDate } from '@/domain/local-date';
import { splitIntoChunks } from '@/lib/split-into-chunks';
import { StorageWriteError } from '@/services/storage/key-value-storage';

import { awardBadges, removeBadges } from './badge-actions';
import { deleteBooks } from './book-actions';
import type { LibraryStore } from '../library-store';
import { writeBooks, writeRecord } from '../library-writes';

const ROWS_PER_STEP = 500;

export interface ImportRequest {
  table: ImportTable;
  choices: ImportChoices;
  /** The table's tags, most used first. */
  tags: readonly NameCount[];
}

export interface ImportResult extends Omit<ImportPlan, 'newRows'> {
  addedBookIds: string[];
  /** The series and shelves that the import created. */
  addedRecordIds: string[];
  /** The badges that were earned before the import. */
  previousBadgeCodes: BadgeCode[];
  /** The books that a failed write left out. Importing the file again adds them. */
  unsavedCount: number;
  earnedBadgeCodes: BadgeCode[];
}

/**
 * Imports the table in short steps, so that the caller can render between them. Each step yields
 * the completed fraction: parsing is the first half, and writing the second.
 */
export function* importInSteps(
  store: LibraryStore,
  { table, choices, tags }: ImportRequest,
): Generator<number, ImportResult> {
  const context = store.createChangeContext();
  const parseContext = createParseContext(table, choices, toLocalDate(context.now));
  const parsedRows: ParsedRow[] = [];
  for (const rows of splitIntoChunks(table.rows, ROWS_PER_STEP)) {
    for (const row of rows) parsedRows.push(parseRow(row, parseContext));
    yield parsedRows.length / table.rows.length / 2;
  }

  const { newRows, ...issues } = planImport(parsedRows, store.getState().books, table.format);
  const shelfTags = tags.slice(0, choices.shelfLimit).map(({ name }) => name);
  const records = buildImportRecords(newRows, shelfTags, store.getState(), context);
  const bookIds: string[] = [];
  try {
    writeSeriesAndShelves(store, records);
    for (const rows of splitIntoChunks(newRows, ROWS_PER_STEP)) {
      const books = rows.map(records.buildBook);
      for (const book of books) bookIds.push(book.id);
      writeBooks(store, books);
      yield 0.5 + bookIds.length / newRows.length / 2;
    }
  } catch (error) {
    // The result reports a failed write as `unsavedCount`.
    if (!(error instanceof StorageWriteError)) throw error;
  }

  const { bookIndexById } = store.getState();
  const addedBookIds = bookIds.filter((bookId) => bookIndexById.has(bookId));
  return {
    ...issues,
    addedBookIds,
    addedRecordIds: [...records.newSeries, ...records.newShelves].map(({ id }) => id),
    unsavedCount: newRows.length - addedBookIds.length,
    previousBadgeCodes: store.getState().badges.map(({ code }) => code),
    earnedBadgeCodes: awardBadges(store),
  };
}

/** Removes what the import added. A series or shelf that another book now uses stays. */
export function undoImport(store: LibraryStore, result: ImportResult): void {
  // Filling in the imported books' page counts can earn a badge after `earnedBadgeCodes`.
  const badgeCodes = store.getState().badges.map(({ code }) => code);
  removeBadges(
    store,
    badgeCodes.filter((code) => !result.previousBadgeCodes.includes(code)),
  );
  deleteBooks(store, result.addedBookIds);

  const { books, series, shelves } = store.getState();
  const unusedIds = new Set<string | null>(result.addedRecordIds);
  for (const { seriesId, shelfIds } of books) {
    [seriesId, ...shelfIds].forEach((id) => unusedIds.delete(id));
  }
  if (unusedIds.size === 0) return;
  const isKept = ({ id }: { id: string }): boolean => !unusedIds.has(id);
  writeRecord(store, 'series', series.filter(isKept));
  writeRecord(store, 'shelves', shelves.filter(isKept));
}

function writeSeriesAndShelves(store: LibraryStore, records: ImportRecords): void {
  const { series, shelves } = store.getState();
  const { newSeries, newShelves } = records;
  if (newSeries.length > 0) writeRecord(store, 'series', series.concat(newSeries));
  if (newShelves.length > 0) writeRecord(store, 'shelves', shelves.concat(newShelves));
}
