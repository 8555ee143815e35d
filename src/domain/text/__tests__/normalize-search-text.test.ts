import { normalizeSearchText, parseSearchTerms } from '../normalize-search-text';

it.each([
  ['Brontë', 'bronte'],
  ['Stanisław', 'stanislaw'],
  ['NESBØ', 'nesbo'],
  ['Straße', 'strasse'],
  ['Ender’s', "ender's"],
  ['三体', '三体'],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('splits a query on any whitespace', () => {
  expect(parseSearchTerms('  Jane \t Eyre ')).toEqual(['jane', 'eyre']);
});
