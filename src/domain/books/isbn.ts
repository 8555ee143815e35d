const ISBN_13_PATTERN = /^97[89]\d{10}$/;
const ISBN_10_PATTERN = /^\d{9}[\dX]$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/**
 * Returns the ISBN-13 of a typed or scanned code, or null when it is not an ISBN. An ISBN-10 needs
 * a correct check digit. An ISBN-13 does not, because publishers have printed wrong ones.
 */
export function parseIsbn(text: string): string | null {
  const code = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (ISBN_13_PATTERN.test(code)) return code;
  if (!isValidIsbn10(code)) return null;
  const digits = `978${code.slice(0, 9)}`;
  return `${digits}${calculateIsbn13CheckDigit(digits)}`;
}

export function hasValidCheckDigit(isbn13: string): boolean {
  return calculateIsbn13CheckDigit(isbn13) === Number(isbn13[12]);
}

function calculateIsbn13CheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < 12; index += 1) {
    sum += Number(digits[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return (10 - (sum % 10)) % 10;
}

function isValidIsbn10(code: string): boolean {
  if (!ISBN_10_PATTERN.test(code)) return false;
  let sum = 0;
  for (let index = 0; index < 10; index += 1) {
    sum += (code[index] === 'X' ? 10 : Number(code[index])) * (10 - index);
  }
  return sum % 11 === 0;
}
