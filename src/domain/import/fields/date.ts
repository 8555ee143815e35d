import { type ParseResult, UnreadableValue } from './unreadable-value';
import { addLocalDays, type LocalDate } from '../../local-date';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';

const YEAR_FIRST_PATTERN = createDatePattern(/(\d{4})[-/.](\d\d?)[-/.](\d\d?)/);
const COMPACT_PATTERN = createDatePattern(/(\d{4})(\d\d)(\d\d)/);
const DOTTED_PATTERN = createDatePattern(/(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)/);
const YEAR_LAST_PATTERN = createDatePattern(/(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)/);
const DAY_MONTH_NAME_PATTERN = createDatePattern(
  /(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]([a-z]{3})[a-z]*\.?,?[-/ ](\d{4}|\d\d)/,
);
const MONTH_NAME_DAY_PATTERN = createDatePattern(
  /([a-z]{3})[a-z]*\.?[-/ ](\d\d?)(?:st|nd|rd|th)?,?[-/ ](\d{4}|\d\d)/,
);
// A spreadsheet shows an unformatted date as its day count since SPREADSHEET_EPOCH.
const SERIAL_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;

/** Allows square brackets, a weekday before the date, and a time after it. */
function createDatePattern({ source }: RegExp): RegExp {
  const weekday = '(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?';
  const time = '(?:(?:T|,? )\\d\\d?:\\d\\d[\\w\\s:.+-]*)?';
  return new RegExp(`^\\[?${weekday}${source}${time}\\]?$`, 'i');
}

/** Keeps the calendar day as written. `order` applies only where the cell allows both orders. */
export function parseDate(
  cell: string,
  order: DateOrder | null,
  today: LocalDate,
): ParseResult<LocalDate> {
  const [year, month, day] = splitDate(cell, order) ?? [];
  if (!year || !month || !day) return new UnreadableValue("isn't a full date");

  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const fullYear = year.length === 2 ? expandYear(year, monthAndDay, today) : Number(year);
  if (!isExistingDate(fullYear, Number(month), Number(day))) {
    return new UnreadableValue("isn't a day in the calendar");
  }
  const date = `${fullYear}-${monthAndDay}`;
  return date > today ? new UnreadableValue('is in the future') : date;
}

/** Returns the order that `cell` proves, `ambiguous`, or null when the order does not matter. */
export function detectDateOrder(cell: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_PATTERN.exec(cell);
  if (match === null) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'day-first';
  return second > 12 ? 'month-first' : 'ambiguous';
}

export function hasDateSyntax(cell: string): boolean {
  return splitDate(cell, 'day-first') !== null;
}

function splitDate(cell: string, order: DateOrder | null): DateParts | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(cell) ?? COMPACT_PATTERN.exec(cell);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];

  const yearLast = YEAR_LAST_PATTERN.exec(cell);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const cellOrder = detectDateOrder(cell) ?? 'day-first';
    const resolvedOrder = cellOrder === 'ambiguous' ? order : cellOrder;
    if (resolvedOrder === null) return null;
    return resolvedOrder === 'day-first' ? [year, second, first] : [year, first, second];
  }

  const dotted = DOTTED_PATTERN.exec(cell);
  if (dotted) return [dotted[3], dotted[2], dotted[1]];

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(cell);
  if (dayFirst) return [dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]];

  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(cell);
  if (monthFirst) return [monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]];

  if (!SERIAL_PATTERN.test(cell)) return null;
  return splitDate(addLocalDays(SPREADSHEET_EPOCH, parseInt(cell, 10)), order);
}

/** Returns '0' for an unknown name. */
function getMonthNumber(abbreviation = ''): string {
  return String(MONTH_NAMES.indexOf(abbreviation.toLowerCase()) + 1);
}

/** Returns the latest year ending in `twoDigitYear` in which the date is not in the future. */
function expandYear(twoDigitYear: string, monthAndDay: string, today: LocalDate): number {
  const year = Number(today.slice(0, 2) + twoDigitYear);
  return `${year}-${monthAndDay}` > today ? year - 100 : year;
}

function isExistingDate(year: number, month: number, day: number): boolean {
  // Date.UTC carries an excess day into the next month.
  const isWithinMonth = Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return year >= 1900 && month >= 1 && month <= 12 && day >= 1 && isWithinMonth;
}
