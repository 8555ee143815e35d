import { hasValidCheckDigit, parseIsbn } from '../isbn';

it.each([
  ['978-0-441-17271-9', '9780441172719'],
  ['0 441 17271 7', '9780441172719'],
  ['080442957x', '9780804429573'],
  ['9791090636071', '9791090636071'],
  ['9780000000017', '9780000000017'],
])('parses %s as %s', (text, expectedIsbn) => {
  expect(parseIsbn(text)).toBe(expectedIsbn);
});

it.each(['0012345678905', '012345678905', '0441172718', '9.78E+12', 'B000FC0SIM', ''])(
  'rejects %j',
  (text) => {
    expect(parseIsbn(text)).toBeNull();
  },
);

it.each([
  ['9780000000019', true],
  ['9780000000017', false],
])('reports the check digit of %s as valid: %s', (isbn13, isValid) => {
  expect(hasValidCheckDigit(isbn13)).toBe(isValid);
});
