import { buildBook } from '@test/builders/book';

import { filterCandidates, listFilterOptions, NO_FILTERS } from '../next-read-filters';
import { drawNextRead } from '../next-read-selection';

describe('drawNextRead', () => {
  it.each([0, 0.5, 0.999])('draws the only unseen candidate for random %s', (random) => {
    expect(drawNextRead(['a', 'b', 'c'], ['c', 'a'], random)).toEqual(['c', 'a', 'b']);
  });

  it.each([0, 0.999])('starts a new cycle with a different candidate for random %s', (random) => {
    expect(drawNextRead(['a', 'b'], ['b', 'a'], random)).toEqual(['b']);
  });

  it('remembers shown books that a filter hides', () => {
    expect(drawNextRead(['a', 'b'], ['hidden', 'a', 'b'], 0)).toEqual(['hidden', 'a']);
  });
});

it('excludes a book of unknown length from a time range', () => {
  const filters = { ...NO_FILTERS, time: 'Under 3 h' };

  expect(filterCandidates([buildBook({ pageCount: null })], filters, 40)).toEqual([]);
});

it('merges genres that differ in case', () => {
  const books = [buildBook({ genre: 'Fantasy' }), buildBook({ genre: 'fantasy' })];

  expect(listFilterOptions(books, 'genre', 40)).toEqual([{ label: 'Fantasy', count: 2 }]);
});
