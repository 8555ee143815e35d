import { buildBook } from '@test/builders/book';
import { buildChangeContext, TODAY } from '@test/builders/change-context';
import { PROJECT_TIME_ZONE, runInTimeZone } from '@test/time-zone';

import { parseDate } from '../import/fields/date';
import { toLocalDate } from '../local-date';
import { buildActivity, calculatePeriodTotals } from '../reading/activity';
import { finishBook } from '../reading/finish-book';
import { logSession } from '../reading/session-log';
import { calculateCurrentStreak } from '../reading/streak';
import { formatShortDate } from '../text/format-date';

function logReadingAt(timestamp: string) {
  const now = new Date(timestamp);
  const entry = { endPage: 10, minutes: null, date: toLocalDate(now) };
  return logSession(buildBook(), entry, buildChangeContext(now));
}

describe('the time zone environment', () => {
  it("applies the project's time zone", () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(PROJECT_TIME_ZONE);
    expect(new Date().getTimezoneOffset()).not.toBe(0);
  });

  it.each([
    ['America/Chicago', 360],
    ['Asia/Tokyo', -540],
  ])('applies %s inside runInTimeZone', (timeZone, expectedOffsetMinutes) => {
    const offsetMinutes = runInTimeZone(timeZone, () => new Date('2026-01-01').getTimezoneOffset());

    expect(offsetMinutes).toBe(expectedOffsetMinutes);
  });
});

it.each([
  ['America/Chicago', '2026-12-31'],
  ['Pacific/Kiritimati', '2027-01-01'],
])('dates 03:00 UTC on 1 January 2027 in %s as %s', (timeZone, expectedDate) => {
  const date = runInTimeZone(timeZone, () => toLocalDate(new Date('2027-01-01T03:00:00Z')));

  expect(date).toBe(expectedDate);
});

it.each(['Pacific/Pago_Pago', 'America/Chicago', 'UTC', 'Pacific/Kiritimati'])(
  'counts a finish at 21:00 on 31 December in Chicago in 2026 when viewed in %s',
  (timeZone) => {
    const context = buildChangeContext(new Date('2026-12-31T21:00:00-06:00'));
    const book = runInTimeZone('America/Chicago', () => finishBook(buildBook(), context));

    const totals = runInTimeZone(timeZone, () =>
      calculatePeriodTotals(buildActivity([book]), '2026'),
    );

    expect(totals.finishedCount).toBe(1);
  },
);

it('shows an imported 2026/01/01 as 1 January in São Paulo', () => {
  const dateText = runInTimeZone('America/Sao_Paulo', () =>
    formatShortDate(String(parseDate('2026/01/01', null, TODAY)), TODAY),
  );

  expect(dateText).toBe('1 Jan');
});

it('counts 28, 29 and 30 March 2026 in Amsterdam, across the clock change, as 3 days', () => {
  const timestamps = ['2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:30+02:00'];

  const streak = runInTimeZone('Europe/Amsterdam', () =>
    calculateCurrentStreak(buildActivity(timestamps.map(logReadingAt)), '2026-03-30'),
  );

  expect(streak).toBe(3);
});
