/** Orders by code unit, which suits dates and normalized text and is faster than localeCompare. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
