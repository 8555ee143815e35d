import { type ParseResult, UnreadableValue } from './unreadable-value';
import { hasValidCheckDigit, parseIsbn } from '../../books/isbn';

// Goodreads writes ="…", LibraryThing writes […], and a spreadsheet may add ' or a decimal zero.
const WRAPPED_CODE_PATTERN = /^(?:="|['[])?([^"\].,]*)(?:[.,]0+)?["\]]?$/;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([.,'’]\d{3})+$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
const UNPADDED_ISBN_PATTERN = /^\d{7,9}$/;

/** Returns the cell's ISBN-13, whose check digit may be wrong. */
export function parseUncheckedIsbn(cell: string): ParseResult<string> {
  const code = unwrapCode(cell);
  if (code === '') return null;
  const needsZeroPadding = code.length < 10 && UNPADDED_ISBN_PATTERN.test(code);
  const isbn13 = parseIsbn(needsZeroPadding ? code.padStart(10, '0') : code);
  if (isbn13 !== null) return isbn13;
  return new UnreadableValue(
    SCIENTIFIC_NOTATION_PATTERN.test(cell) ? 'lost its digits in a spreadsheet' : "isn't an ISBN",
  );
}

export function parseCheckedIsbn(cell: string): ParseResult<string> {
  const result = parseUncheckedIsbn(cell);
  const hasInvalidCheckDigit = typeof result === 'string' && !hasValidCheckDigit(result);
  return hasInvalidCheckDigit ? new UnreadableValue('has a wrong check digit') : result;
}

function unwrapCode(cell: string): string {
  if (GROUPED_DIGITS_PATTERN.test(cell)) return cell.replace(/\D/g, '');
  return WRAPPED_CODE_PATTERN.exec(cell)?.[1] ?? cell;
}
