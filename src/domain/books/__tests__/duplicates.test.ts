import { buildBook } from '@test/builders/book';

import { isSameBook } from '../duplicates';

const ISBN = '9780441172719';

it.each([
  ['equal ISBNs with different titles', { isbn13: ISBN }, { isbn13: ISBN, title: 'Dune' }],
  ['titles that differ in case', { title: 'ÉMILE' }, { title: 'émile' }],
  ['equal titles when one ISBN is missing', { isbn13: ISBN }, { isbn13: null }],
  ['equal titles when one series number is missing', { seriesNumber: 1 }, { seriesNumber: null }],
])('matches %s', (_description, first, second) => {
  expect(isSameBook(buildBook(first), buildBook(second))).toBe(true);
});

it.each([
  ['ISBNs', { isbn13: ISBN }, { isbn13: '9780000000017' }],
  ['first authors', { authors: ['Jane Austen'] }, { authors: ['George Eliot'] }],
  ['series numbers', { seriesNumber: 0 }, { seriesNumber: 1 }],
])('distinguishes equal titles with different %s', (_description, first, second) => {
  expect(isSameBook(buildBook(first), buildBook(second))).toBe(false);
});
