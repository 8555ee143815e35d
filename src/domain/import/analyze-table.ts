import { getCell } from './column-mapping';
import { type DateOrder, detectDateOrder } from './fields/date';
import { parseFlag } from './fields/flag';
import { parseStatusCell, type StatusCell } from './fields/status';
import { isCustomTag, parseTags } from './fields/tags';
import { DEFAULT_SHELF_LIMIT, type ImportChoices } from './import-choices';
import type { ImportField } from './import-fields';
import type { ImportTable } from './read-table';
import { removeFormulaGuard } from '../export/formula-guard';
import { compareText } from '../text/compare-text';

const DATE_FIELDS: ImportField[] = ['finishDate', 'addedDate', 'startDate', 'readDates'];

export interface NameCount {
  name: string;
  rowCount: number;
}

/** What the preview must ask about a table, and the answers that apply until the reader chooses. */
export interface TableAnalysis {
  /** Rows that could mean TBR or wishlist. It is 0 when the file has a wishlist of its own. */
  toReadCount: number;
  /** Rows that the file marks as owned. */
  ownedCount: number;
  /** Most used first. */
  unknownShelves: NameCount[];
  /** Most used first. */
  tags: NameCount[];
  /** A date that allows both orders, when the rest of the file does not settle the order. */
  ambiguousDate: string | null;
  defaultChoices: ImportChoices;
}

type CountedStatus = StatusCell & NameCount;

export function analyzeTable(table: ImportTable): TableAnalysis {
  const { format, mapping } = table;
  const statuses = countCells(table, ['status']).map((count) => ({
    ...count,
    ...parseStatusCell(count.name, format),
  }));
  const hasWishlist =
    mapping.isWishlisted !== undefined || statuses.some(({ status }) => status === 'wishlist');
  const toReadStatuses = statuses.filter(({ isToRead }) => isToRead);
  const ownedCount = sumRowCounts(
    countCells(table, ['isOwned']).filter(({ name }) => parseFlag(name) === true),
  );
  const { dateOrder, ambiguousDate } = analyzeDates(table);
  const tags = countTags(table, statuses);

  return {
    toReadCount: hasWishlist || format.isVerbatim ? 0 : sumRowCounts(toReadStatuses),
    ownedCount,
    unknownShelves: mergeCounts(
      statuses.filter(({ status }) => status === null).flatMap(listUnknownNames),
    ),
    tags,
    ambiguousDate,
    defaultChoices: {
      toReadStatus: 'tbr',
      // A column that marks no book as owned is one that the reader never used.
      ownership: ownedCount > 0 || format.isVerbatim ? 'fromFile' : 'all',
      statusByUnknownShelf: new Map(),
      dateOrder,
      shelfLimit: format.isVerbatim ? tags.length : DEFAULT_SHELF_LIMIT,
    },
  };
}

function analyzeDates(table: ImportTable): {
  dateOrder: DateOrder | null;
  ambiguousDate: string | null;
} {
  const exampleByOrder = new Map<ReturnType<typeof detectDateOrder>, string>();
  for (const { name: cell } of countCells(table, DATE_FIELDS)) {
    const order = detectDateOrder(cell);
    if (!exampleByOrder.has(order)) exampleByOrder.set(order, cell);
  }
  const isDayFirst = exampleByOrder.has('day-first');
  if (isDayFirst !== exampleByOrder.has('month-first')) {
    return { dateOrder: isDayFirst ? 'day-first' : 'month-first', ambiguousDate: null };
  }
  return { dateOrder: null, ambiguousDate: exampleByOrder.get('ambiguous') ?? null };
}

function countTags(table: ImportTable, statuses: readonly CountedStatus[]): NameCount[] {
  const { format } = table;
  const tags = countCells(table, ['tags', 'lists']).flatMap(({ name: cell, rowCount }) =>
    parseTags(removeFormulaGuard(cell), format).map((name) => ({ name, rowCount })),
  );
  const unknownShelves = statuses.flatMap(listUnknownNames).filter(({ name }) => isCustomTag(name));
  // Goodreads repeats a status such as `dnf` among the shelves.
  const statusNames = new Set(
    statuses.filter(({ status }) => status !== null).map(({ name }) => name.toLowerCase()),
  );
  return mergeCounts([...tags, ...unknownShelves]).filter(
    ({ name }) => format.isVerbatim || !statusNames.has(name.toLowerCase()),
  );
}

function sumRowCounts(counts: readonly NameCount[]): number {
  return counts.reduce((sum, { rowCount }) => sum + rowCount, 0);
}

function listUnknownNames({ unknownNames, rowCount }: CountedStatus): NameCount[] {
  return unknownNames.map((name) => ({ name, rowCount }));
}

/** Counts the distinct non-empty cells of `fields`, so that each is parsed once. */
function countCells({ mapping, rows }: ImportTable, fields: readonly ImportField[]): NameCount[] {
  const countByCell = new Map<string, NameCount>();
  for (const columnIndex of fields.flatMap((field) => mapping[field] ?? [])) {
    for (const { cells } of rows) {
      const cell = getCell(cells, columnIndex);
      if (cell !== '') addCount(countByCell, cell, cell, 1);
    }
  }
  return Array.from(countByCell.values());
}

/** Sums the counts of names that differ only in case, and sorts the most used first. */
function mergeCounts(counts: readonly NameCount[]): NameCount[] {
  const countByKey = new Map<string, NameCount>();
  for (const { name, rowCount } of counts) addCount(countByKey, name.toLowerCase(), name, rowCount);
  return Array.from(countByKey.values()).sort(
    (first, second) => second.rowCount - first.rowCount || compareText(first.name, second.name),
  );
}

function addCount(
  countByKey: Map<string, NameCount>,
  key: string,
  name: string,
  rowCount: number,
): void {
  const count = countByKey.get(key);
  if (count === undefined) countByKey.set(key, { name, rowCount });
  else count.rowCount += rowCount;
}
