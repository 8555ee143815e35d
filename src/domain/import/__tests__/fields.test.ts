import { TODAY } from '@test/builders/change-context';

import { parseBookFormat } from '../fields/book-format';
import { parseDate } from '../fields/date';
import { convertHtmlToText } from '../fields/html';
import { parseCheckedIsbn } from '../fields/isbn';
import { parsePageCount } from '../fields/numbers';
import { splitSeriesSuffix } from '../fields/series';

it.each([
  '2024/01/31',
  '2024-1-31',
  '[2024-01-31]',
  '2024-01-31T23:45:00.000-08:00',
  '20240131',
  '31.01.2024',
  '31/1/24',
  '1/31/2024 9:05 PM',
  '31 Jan 2024',
  '31-Jan-24',
  'Wednesday, January 31st, 2024',
  '45322',
])('reads the date %s', (cell) => {
  expect(parseDate(cell, null, TODAY)).toBe('2024-01-31');
});

it.each([
  ['day-first', '2024-04-03'],
  ['month-first', '2024-03-04'],
] as const)('reads an ambiguous date %s', (order, expectedDate) => {
  expect(parseDate('3/4/2024', order, TODAY)).toBe(expectedDate);
});

it('puts a two-digit year in the past', () => {
  expect(parseDate('25/12/98', null, TODAY)).toBe('1998-12-25');
});

it.each([
  ['2021', "isn't a full date"],
  ['2023-02-29', "isn't a day in the calendar"],
  ['2023-13-01', "isn't a day in the calendar"],
  ['2099-01-01', 'is in the future'],
])('rejects the date %s', (cell, cause) => {
  expect(parseDate(cell, null, TODAY)).toEqual({ cause });
});

it.each(['1216', '1,216', '1.216', '1 216', '1216.0', '1216 pages', 'xii; 1216'])(
  'reads the page count %s',
  (cell) => {
    expect(parsePageCount(cell)).toBe(1216);
  },
);

it.each(["'9780767033954", '9780767033954.0', '9,780,767,033,954', '="0767033957"', '767033957'])(
  'reads the ISBN %s',
  (cell) => {
    expect(parseCheckedIsbn(cell)).toBe('9780767033954');
  },
);

it.each(['9.78E+12', '9,78E+12'])('does not expand the ISBN %s', (cell) => {
  expect(parseCheckedIsbn(cell)).toEqual({ cause: 'lost its digits in a spreadsheet' });
});

it.each([
  ['Mort (Discworld #4, Death #1)', 'Mort', 'Discworld', 4],
  ['Omnibus (Discworld #1-3)', 'Omnibus', 'Discworld', null],
  ['Rage (Hawkeye (2012), #2)', 'Rage', 'Hawkeye (2012)', 2],
  ['Mort (Discworld 4)', 'Mort (Discworld 4)', null, null],
  ['(Discworld, #4)', '(Discworld, #4)', null, null],
])('splits the title %s', (fullTitle, title, seriesName, seriesNumber) => {
  expect(splitSeriesSuffix(fullTitle)).toEqual({ title, seriesName, seriesNumber });
});

it.each([
  ['Mass Market Paperback', 'print'],
  ['Kindle Edition', 'ebook'],
  ['ebook', 'ebook'],
  ['Audiobook', 'audio'],
])('reads the format %s', (cell, expectedFormat) => {
  expect(parseBookFormat(cell)).toBe(expectedFormat);
});

it.each([
  ['One<br/><br/><i>Two</i>', 'One\n\nTwo'],
  ['<p class="a">Caf&eacute; &amp; tea</p>', 'Café & tea'],
  ['Loved it <3 <sigh>', 'Loved it <3 <sigh>'],
])('converts the review %s to plain text', (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});
