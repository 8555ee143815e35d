import { parseDecimal } from './numbers';
import { type ParseResult, UnreadableValue } from './unreadable-value';

/** A count above zero is true, as in Goodreads' `Owned Copies`. */
export function parseFlag(cell: string): ParseResult<boolean> {
  if (/^(true|yes|y|x)$/i.test(cell)) return true;
  if (/^(false|no|n)$/i.test(cell)) return false;
  const count = parseDecimal(cell);
  return Number.isNaN(count) ? new UnreadableValue("isn't yes or no") : count > 0;
}
