import { buildBook, buildQuote } from '@test/builders/book';
import { TODAY } from '@test/builders/change-context';

import { addLocalDays } from '../../local-date';
import { findDailyQuote, listQuotes } from '../quote-list';

const OLDER_QUOTES = [
  buildQuote({ text: 'From 2024', createdAt: '2024-05-01T12:00:00.000Z' }),
  buildQuote({ text: 'From 2025', createdAt: '2025-05-01T12:00:00.000Z' }),
];
const OLDER_ENTRIES = listQuotes([buildBook({ quotes: OLDER_QUOTES })]);

it('lists the newest quote first', () => {
  expect(OLDER_ENTRIES.map(({ quote }) => quote.text)).toEqual(['From 2025', 'From 2024']);
});

it('selects a different daily quote on the next day', () => {
  expect(findDailyQuote(OLDER_ENTRIES, addLocalDays(TODAY, 1))).not.toBe(
    findDailyQuote(OLDER_ENTRIES, TODAY),
  );
});

it("keeps the day's quote when another is added that day", () => {
  const entries = listQuotes([buildBook({ quotes: [...OLDER_QUOTES, buildQuote()] })]);

  expect(findDailyQuote(entries, TODAY)?.quote).toBe(findDailyQuote(OLDER_ENTRIES, TODAY)?.quote);
});

it('selects no daily quote when every quote is from today', () => {
  expect(
    findDailyQuote(listQuotes([buildBook({ quotes: [buildQuote()] })]), TODAY),
  ).toBeUndefined();
});
