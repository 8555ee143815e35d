// A spreadsheet runs a cell that starts with one of these characters, unless `'` precedes it.
// Text that already starts with such apostrophes gets another, so that removing one is exact.
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;

export function addFormulaGuard(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
