import { buildBook } from '@test/builders/book';

import { findSuggestions, listKnownGenres } from '../autocomplete';

it("lists the library's most used genres before the common ones", () => {
  const books = ['Poetry', 'Nature', 'Nature'].map((genre) => buildBook({ genre }));

  expect(listKnownGenres(books).slice(0, 3)).toEqual(['Nature', 'Poetry', 'Fiction']);
});

it('matches without case or accents', () => {
  expect(findSuggestions(['Arsène Lupin', 'Earthsea'], 'ARSENE')).toEqual(['Arsène Lupin']);
});

it('suggests nothing once the text is a known name', () => {
  expect(findSuggestions(['Fiction', 'Science Fiction'], 'Fiction')).toEqual([]);
});
