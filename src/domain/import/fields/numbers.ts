import { type ParseResult, UnreadableValue } from './unreadable-value';

const MAX_READ_COUNT = 100;
const DECIMAL_PATTERN = /^\+?(\d{1,6}([.,]\d*)?|[.,]\d+)$/;
// Front matter in Roman numerals may precede the count, and a unit may follow it.
const PAGE_COUNT_PATTERN = /^(?:[ivxlc]+\s?[;,]\s?)?([\d\s.,'’+]{1,20}?)\s?(?:pages|pp?\.?)?$/i;
const THOUSANDS_SEPARATOR_PATTERN = /^(\d{1,2})[\s.,'’](?=\d{3}(?!\d))/;

/** Accepts a decimal point or comma. Returns NaN for anything else, negative numbers included. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseRating(cell: string): ParseResult<number> {
  const value = parseDecimal(cell);
  if (Number.isNaN(value) || value > 5) return new UnreadableValue("isn't a rating from 0 to 5");
  const rating = Math.round(value * 2) / 2;
  return rating === 0 ? null : rating;
}

export function parsePageCount(cell: string): ParseResult<number> {
  const digits = PAGE_COUNT_PATTERN.exec(cell)?.[1] ?? '';
  const pageCount = parseDecimal(digits.replace(THOUSANDS_SEPARATOR_PATTERN, '$1'));
  if (!Number.isInteger(pageCount)) return new UnreadableValue("isn't a number of pages");
  return pageCount === 0 ? null : pageCount;
}

export function parseMinutes(cell: string): ParseResult<number> {
  const minutes = parseDecimal(cell);
  if (!Number.isInteger(minutes)) return new UnreadableValue("isn't a number of minutes");
  return minutes === 0 ? null : minutes;
}

export function parseSeriesNumber(cell: string): ParseResult<number> {
  const value = parseDecimal(cell.replace(/^#\s?/, ''));
  return Number.isNaN(value) ? new UnreadableValue("isn't a number") : value;
}

export function parseReadCount(cell: string): ParseResult<number> {
  const readCount = parseDecimal(cell);
  return Number.isInteger(readCount) && readCount <= MAX_READ_COUNT
    ? readCount
    : new UnreadableValue(`isn't a number from 0 to ${MAX_READ_COUNT}`);
}
