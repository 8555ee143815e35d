import fc from 'fast-check';

import { calculateGoalProgress } from '@/domain/goals/goal-progress';
import { getPeriodStart, getPeriodUnit, listMonthKeys } from '@/domain/period';
import { buildActivity } from '@/domain/reading/activity';
import { sumTotals } from '@/domain/reading/reading-totals';
import { calculateRecap } from '@/domain/stats/recap';
import { calculateYearStatistics } from '@/domain/stats/year-statistics';
import { NOW, TODAY } from '@test/builders/change-context';
import { buildGoal } from '@test/builders/stats';
import { createTestStore } from '@test/create-test-store';
import { readingCommandArbitrary, runReadingCommand } from '@test/reading-commands';

import type { LibraryState } from '../library-state';
import { loadLibrary } from '../load-library';

// 50 commands, at most 15 days apart, reach from October 2026 into 2028.
const COMMANDS = fc.array(readingCommandArbitrary, { maxLength: 50, size: 'max' });
const YEAR_KEYS = ['2026', '2027', '2028'];
const PERIOD_KEYS = YEAR_KEYS.flatMap((yearKey) => [yearKey, ...listMonthKeys(yearKey)]);

function assertAfterAnyCommands(
  assertState: (state: LibraryState, storedState: LibraryState) => void,
) {
  const property = fc.property(COMMANDS, (commands) => {
    jest.setSystemTime(NOW);
    const { store, storage } = createTestStore();
    commands.forEach((command) => runReadingCommand(store, command));
    assertState(store.getState(), loadLibrary(storage));
  });
  fc.assert(property, { seed: 20_261_009, numRuns: 150 });
}

function listYearStatistics(state: LibraryState) {
  return YEAR_KEYS.map((yearKey) => calculateYearStatistics(state, yearKey));
}

/** Returns the book count of each of PERIOD_KEYS. */
function listStatisticsCounts(state: LibraryState) {
  return listYearStatistics(state)
    .flatMap((year) => [year, ...year.months])
    .map(({ totals }) => totals.finishedCount);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after any sequence of logs, edits, deletions and re-reads', () => {
  it("gives a period's goal the book count of its statistics", () => {
    const goals = PERIOD_KEYS.map((periodKey) =>
      buildGoal({ period: getPeriodUnit(periodKey), start: getPeriodStart(periodKey) }),
    );

    assertAfterAnyCommands((state) => {
      const amounts = goals.map(
        (goal) => calculateGoalProgress(goal, state.activity, TODAY).amount,
      );

      expect(amounts).toEqual(listStatisticsCounts(state));
    });
  });

  it("gives a period's recap the book count of its statistics, and as many covers", () => {
    assertAfterAnyCommands((state) => {
      const expectedCounts = listStatisticsCounts(state);

      const recaps = PERIOD_KEYS.map((key) => calculateRecap(state.books, state.activity, key));

      expect(recaps.map(({ totals }) => totals.finishedCount)).toEqual(expectedCounts);
      expect(recaps.map(({ books }) => books.length)).toEqual(expectedCounts);
    });
  });

  it('sums the months to their year', () => {
    assertAfterAnyCommands((state) => {
      const years = listYearStatistics(state);

      const monthSums = years.map(({ months }) => sumTotals(months.map(({ totals }) => totals)));

      expect(monthSums).toEqual(years.map(({ totals }) => totals));
    });
  });

  it('sums the years and the undated finishes to the all-time count', () => {
    assertAfterAnyCommands((state) => {
      const { allTime, undatedFinishCount } = state.activity;

      const datedCount = listYearStatistics(state).reduce(
        (sum, { totals }) => sum + totals.finishedCount,
        0,
      );

      expect(datedCount + undatedFinishCount).toBe(allTime.finishedCount);
    });
  });

  it('keeps the incrementally updated activity equal to one rebuilt from storage', () => {
    assertAfterAnyCommands((state, storedState) => {
      expect(state.activity).toEqual(buildActivity(storedState.books));
    });
  });
});
