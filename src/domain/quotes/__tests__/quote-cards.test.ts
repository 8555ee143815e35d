import { buildBook, buildQuote } from '@test/builders/book';
import { buildChangeContext } from '@test/builders/change-context';

import { saveCard, suggestExcerpt } from '../quote-cards';
import { deleteQuote } from '../quote-edits';

const quote = buildQuote();
const design = {
  quoteId: quote.id,
  templateId: 'tide',
  aspectRatio: 'square',
  excerptText: null,
} as const;
const bookWithCard = saveCard(buildBook({ quotes: [quote] }), design, buildChangeContext());

it('saves the same design once', () => {
  expect(saveCard(bookWithCard, design, buildChangeContext()).quoteCards).toHaveLength(1);
});

it("deletes a quote's cards with it", () => {
  expect(deleteQuote(bookWithCard, quote.id).quoteCards).toEqual([]);
});

it.each([
  ['whole sentences', `One. Two! ${'word '.repeat(80)}`, 'One. Two!'],
  ['whole words of a long sentence', 'word '.repeat(80), `${'word '.repeat(40).trim()}…`],
  ['Chinese sentences', `学而时习之。${'学'.repeat(300)}`, '学而时习之。'],
])('suggests %s as an excerpt', (_description, text, expectedExcerpt) => {
  expect(suggestExcerpt(text)).toBe(expectedExcerpt);
});
