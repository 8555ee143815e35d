import { listMonthWeeks, listWeekDates } from '../calendar';

it.each(['2026-10-05', '2026-10-09', '2026-10-11'])('starts the week of %s on Monday', (date) => {
  expect(listWeekDates(date)[0]).toBe('2026-10-05');
});

it.each([
  ['2027-02', 4],
  ['2026-10', 5],
  ['2026-03', 6],
])('covers %s with %i weeks', (monthKey, expectedWeekCount) => {
  expect(listMonthWeeks(monthKey)).toHaveLength(expectedWeekCount);
});
