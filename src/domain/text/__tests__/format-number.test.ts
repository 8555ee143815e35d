import { formatCount, formatMinutes, formatPercent } from '../format-number';

it.each([
  [1, '1 book'],
  [1200, '1,200 books'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'book')).toBe(expectedText);
});

it.each([
  [32, '32 min'],
  [119.6, '2 h'],
  [264, '4 h 24 m'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

it('never rounds an incomplete fraction up to 100%', () => {
  expect(formatPercent(0.999)).toBe('99%');
});
