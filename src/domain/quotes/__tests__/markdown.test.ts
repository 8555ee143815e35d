import { buildBook, buildQuote } from '@test/builders/book';
import { buildNote } from '@test/builders/journal';

import { formatMarkdown } from '../markdown';

it('lists quotes by page, then notes', () => {
  const book = buildBook({
    quotes: [buildQuote({ text: 'Later', page: 90 }), buildQuote({ text: 'Earlier', page: 9 })],
    notes: [buildNote({ body: 'A thought', page: null })],
  });

  expect(formatMarkdown([book]).split('\n\n')).toEqual([
    '# Salt Roads',
    'by N. Okoye',
    '## Quotes',
    '> Earlier (p. 9)',
    '> Later (p. 90)',
    '## Notes',
    'A thought\n',
  ]);
});

it('omits a book without quotes or notes', () => {
  const books = [buildBook({ title: 'Emma' }), buildBook({ quotes: [buildQuote()] })];

  expect(formatMarkdown(books)).not.toContain('Emma');
});

it.each([
  ['first\nsecond', '> first  \n> second'],
  ['<b>*bold*</b>', '> \\<b\\>\\*bold\\*\\</b\\>'],
  ['[a](b)', '> \\[a\\](b)'],
  ['1. One', '> 1\\. One'],
  ['- dash', '> \\- dash'],
])('keeps the quote %j as text', (text, expectedBlock) => {
  const book = buildBook({ quotes: [buildQuote({ text, page: null })] });

  expect(formatMarkdown([book])).toContain(expectedBlock);
});
