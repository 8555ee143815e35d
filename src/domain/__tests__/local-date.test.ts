import { addLocalDays, countDaysBetween, parseLocalDate, toLocalDate } from '../local-date';

// The 2026 clock changes in the zones of jest.config.js.
const CLOCK_CHANGE_DATES = ['2026-03-08', '2026-04-05', '2026-09-27', '2026-11-01'];

it.each(['00:00:00', '23:59:59'])('dates the local time %s on its local day', (time) => {
  expect(toLocalDate(new Date(`2026-12-31T${time}`))).toBe('2026-12-31');
});

it.each(CLOCK_CHANGE_DATES)('parses %s to an instant on that date', (date) => {
  expect(toLocalDate(parseLocalDate(date))).toBe(date);
});

describe.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2026-03-01', -1, '2026-02-28'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-07', 2, '2026-03-09'],
  ['2026-04-04', 2, '2026-04-06'],
])('%s plus %i days', (startDate, dayCount, endDate) => {
  it(`is ${endDate}`, () => {
    expect(addLocalDays(startDate, dayCount)).toBe(endDate);
  });

  it('is that many days away', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
