import { formatPeriod, getPeriodEnd, shiftPeriod } from '../period';

it.each([
  ['2026', '2026-12-31'],
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('ends %s on %s', (periodKey, expectedDate) => {
  expect(getPeriodEnd(periodKey)).toBe(expectedDate);
});

it.each([
  ['2026', '2025'],
  ['2026-01', '2025-12'],
])('shifts %s back to %s', (periodKey, expectedKey) => {
  expect(shiftPeriod(periodKey, -1)).toBe(expectedKey);
});

it('shifts a month by a year', () => {
  expect(shiftPeriod('2026-03', -1, 'year')).toBe('2025-03');
});

it.each([
  ['2026', '2026'],
  ['2026-01', 'January 2026'],
])('formats %s as %s', (periodKey, expectedText) => {
  expect(formatPeriod(periodKey)).toBe(expectedText);
});
