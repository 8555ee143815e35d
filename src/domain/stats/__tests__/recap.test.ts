import { buildQuote, buildSession } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';
import { buildFinishedBook } from '@test/builders/stats';

import type { Book } from '../../books/book';
import { buildActivity } from '../../reading/activity';
import { calculateRecap, findDefaultRecapMonth, listRecapFigures } from '../recap';

function calculateOctoberRecap(books: Book[]) {
  return calculateRecap(books, buildActivity(books), '2026-10');
}

function listFigureTexts(books: Book[]) {
  return listRecapFigures(calculateOctoberRecap(books)).map(
    ({ value, label }) => `${value} ${label}`,
  );
}

it('shows books, pages, time and days', () => {
  const sessions = [
    buildSession({ startLocalDate: '2026-10-01', endPage: 100, minutes: 90 }),
    buildSession({ startLocalDate: '2026-10-04', startPage: 100, endPage: 320, minutes: 180 }),
  ];

  expect(listFigureTexts([buildFinishedBook(TODAY, { sessions })])).toEqual([
    '1 book finished',
    '320 pages',
    '4 h 30 m reading time',
    '2 days read',
  ]);
});

it('shows authors and the top genre when there are no sessions', () => {
  const books = [
    buildFinishedBook(TODAY, { genre: 'Fantasy' }),
    buildFinishedBook(TODAY, { authors: ['A. Lindqvist'] }),
  ];

  expect(listFigureTexts(books)).toEqual([
    '2 books finished',
    '640 pages',
    '2 authors',
    'Fantasy top genre',
  ]);
});

it('shows no figures for a period without reading', () => {
  expect(listFigureTexts([buildFinishedBook('2026-09-30')])).toEqual([]);
});

it('names no top genre when two tie', () => {
  const books = ['Crime', 'Fantasy'].map((genre) => buildFinishedBook(TODAY, { genre }));

  expect(calculateOctoberRecap(books).topGenre).toBeNull();
});

it('carries no rating or quote', () => {
  const book = buildFinishedBook(TODAY, { rating: 4.5, quotes: [buildQuote()] });

  expect(calculateOctoberRecap([book]).books).toEqual([
    { title: 'Salt Roads', authors: ['N. Okoye'], coverUri: null },
  ]);
});

it.each([
  ['2026-10-02', '2026-10'],
  ['2026-09-20', '2026-09'],
  ['2026-03-01', '2026-03'],
])('after a last finish on %s opens on %s', (endedOn, expectedMonthKey) => {
  const activity = buildActivity([buildFinishedBook(endedOn)]);

  expect(findDefaultRecapMonth(activity, TODAY)).toBe(expectedMonthKey);
});
