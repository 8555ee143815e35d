import { splitDateRanges } from './fields/date-ranges';
import type { RowReader } from './row-reader';
import type { BookStatus } from '../books/book';
import { type ReadThrough, readThroughSchema } from '../reading/session';

export type ImportedRead = Pick<ReadThrough, 'startedOn' | 'endedOn' | 'outcome'>;

/** A read as the file gives it. Only Foxleaf's export states the outcome. */
export interface DateRange extends Omit<ImportedRead, 'outcome'> {
  outcome?: ImportedRead['outcome'];
}

const OUTCOMES = readThroughSchema.shape.outcome.options;
const UNDATED_RANGE: DateRange = { startedOn: null, endedOn: null };

/** Returns the row's reads, oldest first. */
export function readDateRanges(reader: RowReader): DateRange[] {
  const { parseDate, table } = reader.context;
  const ranges = splitDateRanges(reader.getText('readDates')).map(
    ({ start, end, detail }): DateRange => ({
      startedOn: reader.readPart('readDates', start, parseDate),
      endedOn: reader.readPart('readDates', end, parseDate),
      outcome: OUTCOMES.find((outcome) => outcome === detail),
    }),
  );
  const startedOn = reader.readValue('startDate', parseDate);
  const endedOn = reader.readValue('finishDate', parseDate);

  if (startedOn !== null && endedOn !== null && startedOn > endedOn) {
    // The start date belongs to a later read than the finish date.
    ranges.push({ startedOn: null, endedOn }, { startedOn, endedOn: null });
  } else if (
    (startedOn ?? endedOn) !== null &&
    !ranges.some((range) => range.endedOn === endedOn)
  ) {
    ranges.push({ startedOn, endedOn });
  }
  return table.format.isVerbatim || ranges.length < 2 ? ranges : ranges.sort(compareRanges);
}

/**
 * Gives each range an outcome, and adds the undated reads that `status` and `readCount` imply.
 * `readCount` includes the current read, as on Goodreads.
 */
export function buildReads(
  ranges: readonly DateRange[],
  status: BookStatus,
  readCount: number | null,
): ImportedRead[] {
  const currentOutcome = getCurrentOutcome(status);
  const lastOutcome = ranges.at(-1)?.outcome;
  const hasStatedOutcomes = lastOutcome !== undefined;
  const contradictsStatus = currentOutcome !== null && lastOutcome !== currentOutcome;
  if (hasStatedOutcomes && !contradictsStatus) {
    return ranges.map((range) => createRead(range, range.outcome ?? 'finished'));
  }

  const currentRange = findCurrentRange(ranges, status);
  const earlierOutcome = readCount === 0 ? 'dnf' : 'finished';
  const reads = ranges
    .filter((range) => range !== currentRange && range.endedOn !== null)
    .map((range) => createRead(range, range.outcome ?? earlierOutcome));
  // Goodreads counts a read from its start. On a to-read row, only a finish date shows that the
  // last counted read was completed.
  const areAllReadsEnded = currentOutcome === null && Boolean(ranges.at(-1)?.endedOn);
  const undatedCount = (readCount ?? 0) - reads.length - (areAllReadsEnded ? 0 : 1);
  for (let index = 0; index < undatedCount; index += 1) {
    reads.unshift(createRead(UNDATED_RANGE, 'finished'));
  }
  if (currentOutcome !== null)
    reads.push(createRead(currentRange ?? UNDATED_RANGE, currentOutcome));
  return reads;
}

function getCurrentOutcome(status: BookStatus): ImportedRead['outcome'] | null {
  if (status === 'wishlist' || status === 'tbr') return null;
  return status === 'reading' ? 'inProgress' : status;
}

/** Returns the range that `status` describes, if the file dates it. */
function findCurrentRange(ranges: readonly DateRange[], status: BookStatus): DateRange | undefined {
  const lastRange = ranges.at(-1);
  switch (status) {
    case 'finished':
      return ranges.findLast(({ endedOn }) => endedOn !== null) ?? lastRange;
    case 'reading':
      return lastRange?.endedOn === null ? lastRange : undefined;
    case 'dnf':
      return lastRange;
    default:
      return undefined;
  }
}

function createRead(range: DateRange, outcome: ImportedRead['outcome']): ImportedRead {
  return { startedOn: range.startedOn, endedOn: range.endedOn, outcome };
}

function compareRanges(first: DateRange, second: DateRange): number {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function getSortKey({ startedOn, endedOn }: DateRange): string {
  return endedOn ?? startedOn ?? '';
}
