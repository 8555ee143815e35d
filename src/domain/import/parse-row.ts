import { ENCODING_ADVICE, hasEncodingError } from './encoding-errors';
import { removeRepeatedNames } from '../text/remove-repeated-names';
import { isAuthorName, joinNameSuffixes } from './fields/authors';
import { convertHtmlToText } from './fields/html';
import { parseCheckedIsbn, parseUncheckedIsbn } from './fields/isbn';
import { splitList } from './fields/list';
import { parseMinutes, parseSeriesNumber } from './fields/numbers';
import { type SeriesPosition, splitPosition, splitSeriesSuffix } from './fields/series';
import type { StatusCell } from './fields/status';
import { isCustomTag } from './fields/tags';
import type { ImportField } from './import-fields';
import { normalizeText } from './normalize-text';
import type { ParsedBook, ParsedRow } from './parsed-row';
import { buildReads, type DateRange, readDateRanges } from './read-history';
import type { ImportTable, TableRow } from './read-table';
import { type ParseContext, RowReader } from './row-reader';
import type { BookStatus } from '../books/book';
import { reorderInvertedName } from '../text/inverted-name';

const TOTAL_PATTERN = /^(grand )?totals?:?$/i;
const NOTE_FIELDS: ImportField[] = ['review', 'comment', 'privateNotes'];

export function parseRow(row: TableRow, context: ParseContext): ParsedRow {
  const reader = new RowReader(row, context);
  const title = normalizeText(reader.getText('title'));
  const authors = readAuthors(reader);
  const cause = findFailureCause(row, context.table, title, authors);
  return cause === null
    ? readBookRow(reader, row.rowNumber, title, authors)
    : { kind: 'failure', rowNumber: row.rowNumber, title, cause };
}

function findFailureCause(
  { cells }: TableRow,
  { header, format }: ImportTable,
  title: string,
  authors: readonly string[],
): string | null {
  if (title === '') return 'It has no title';
  const isTotal = !format.isVerbatim && authors.length === 0 && TOTAL_PATTERN.test(title);
  if (isTotal) return "It's a total, not a book";
  if (hasEncodingError(title) || authors.some(hasEncodingError)) {
    return `Its title or author has unreadable letters. ${ENCODING_ADVICE}`;
  }
  // An unquoted delimiter has shifted the cells, so none can be trusted.
  if (cells.length > header.length && cells.slice(header.length).join('').trim() !== '') {
    return 'It has more cells than there are columns. Put text with a separator in quotation marks';
  }
  return null;
}

function readBookRow(
  reader: RowReader,
  rowNumber: number,
  fullTitle: string,
  authors: string[],
): ParsedBook {
  const { context } = reader;
  const { format } = context.table;
  const { title, seriesName, seriesNumber } = readTitleAndSeries(reader, fullTitle);
  const parseIsbnCell = format.isVerbatim ? parseUncheckedIsbn : parseCheckedIsbn;
  const isbn13 =
    reader.readValue('isbn13', parseIsbnCell) ?? reader.readValue('fallbackIsbn', parseIsbnCell);
  const statusCell = context.parseStatusCell(reader.getText('status'));
  const isMarkedOwned =
    reader.readValue('isOwned', context.parseFlag) === true && context.choices.ownership !== 'none';
  const ranges = readDateRanges(reader);
  const status = readStatus(reader, statusCell, ranges, isMarkedOwned);
  return {
    kind: 'book',
    rowNumber,
    title,
    authors,
    isbn13,
    uncheckedIsbn13: reader.warnings.length > 0 ? readUncheckedIsbn(reader) : null,
    seriesName,
    seriesNumber,
    status,
    owned: isMarkedOwned || (context.choices.ownership === 'all' && !statusCell.isUnowned),
    pageCount: reader.readValue('pageCount', context.parsePageCount),
    rating: reader.readValue('rating', context.parseRating),
    format: reader.readValue('format', context.parseBookFormat) ?? 'print',
    durationMinutes: reader.readValue('durationMinutes', parseMinutes),
    genre: splitList(reader.getText('genre'), ',', format)[0] ?? null,
    moods: removeRepeatedNames(splitList(reader.getText('moods'), ',', format)),
    addedOn: reader.readValue('addedDate', context.parseDate),
    reads: buildReads(ranges, status, reader.readValue('readCount', context.parseReadCount)),
    tags: readTags(reader, statusCell),
    notes: readNotes(reader),
    warnings: reader.warnings,
  };
}

function readAuthors(reader: RowReader): string[] {
  const { format } = reader.context.table;
  const names = splitList(reader.getText('author'), format.authorSeparator, format).concat(
    splitList(reader.getText('additionalAuthors'), ',', format),
  );
  if (format.isVerbatim) return names;
  const authors = joinNameSuffixes(names).filter(isAuthorName);
  return removeRepeatedNames(format.hasInvertedNames ? authors.map(reorderInvertedName) : authors);
}

/** A series column takes precedence over the title's suffix. */
function readTitleAndSeries(
  reader: RowReader,
  fullTitle: string,
): SeriesPosition & { title: string } {
  const { isVerbatim } = reader.context.table.format;
  const fromTitle = isVerbatim
    ? { title: fullTitle, seriesName: null, seriesNumber: null }
    : splitSeriesSuffix(fullTitle);
  const cell = reader.getText('series');
  if (cell === '') return fromTitle;

  const { name, position } = splitPosition(normalizeText(cell));
  const seriesNumber =
    reader.readValue('seriesNumber', parseSeriesNumber) ?? position ?? fromTitle.seriesNumber;
  return { title: fromTitle.title, seriesName: name, seriesNumber };
}

function readUncheckedIsbn(reader: RowReader): string | null {
  const results = [reader.getText('isbn13'), reader.getText('fallbackIsbn')].map(
    parseUncheckedIsbn,
  );
  return results.find((result) => typeof result === 'string') ?? null;
}

function readStatus(
  reader: RowReader,
  { status, isToRead, unknownNames }: StatusCell,
  ranges: readonly DateRange[],
  isMarkedOwned: boolean,
): BookStatus {
  const { choices, parseFlag } = reader.context;
  if (status !== null && status !== 'tbr') return status;
  if (reader.readValue('isWishlisted', parseFlag)) return 'wishlist';
  if (status === 'tbr') return isToRead && !isMarkedOwned ? choices.toReadStatus : 'tbr';
  if (reader.readValue('isRead', parseFlag)) return 'finished';

  const [chosenStatus] = unknownNames.flatMap(
    (name) => choices.statusByUnknownShelf.get(name.toLowerCase()) ?? [],
  );
  return chosenStatus ?? (ranges.some(({ endedOn }) => endedOn !== null) ? 'finished' : 'tbr');
}

function readTags(reader: RowReader, { unknownNames }: StatusCell): string[] {
  const { parseTags, table } = reader.context;
  const tags = parseTags(reader.getText('tags')).concat(parseTags(reader.getText('lists')));
  if (table.format.isVerbatim || tags.length + unknownNames.length === 0) return tags;
  // Goodreads repeats the row's status among its shelves.
  const statusName = reader.getText('status').toLowerCase();
  const otherTags = tags.filter((tag) => tag.toLowerCase() !== statusName);
  return removeRepeatedNames(otherTags.concat(unknownNames.filter(isCustomTag)));
}

function readNotes(reader: RowReader): string[] {
  const notes: string[] = [];
  for (const field of NOTE_FIELDS) {
    const cell = reader.getText(field);
    if (cell === '') continue;
    if (hasEncodingError(cell)) {
      reader.addWarning(field, `Some letters are unreadable. ${ENCODING_ADVICE}`);
    }
    const note = reader.context.table.format.isVerbatim ? cell : convertHtmlToText(cell);
    if (note !== '') notes.push(note);
  }
  return notes;
}
