/** The additive figures of a day, a period or all time. */
export interface ReadingTotals {
  finishedCount: number;
  loggedPages: number;
  /** Pages of finished read-throughs that no session covers. */
  unloggedPages: number;
  minutes: number;
  /** The pages of sessions that have both pages and minutes. */
  timedPages: number;
  /** The minutes of sessions that have both pages and minutes. */
  timedMinutes: number;
  /** Sessions of at least a page or a minute. One that crosses midnight counts on both days. */
  streakSessionCount: number;
}

export function createEmptyTotals(): ReadingTotals {
  return {
    finishedCount: 0,
    loggedPages: 0,
    unloggedPages: 0,
    minutes: 0,
    timedPages: 0,
    timedMinutes: 0,
    streakSessionCount: 0,
  };
}

/** Adds `addend` to `totals` in place, or subtracts it when `sign` is -1. */
export function accumulateTotals(totals: ReadingTotals, addend: ReadingTotals, sign: 1 | -1): void {
  totals.finishedCount += sign * addend.finishedCount;
  totals.loggedPages += sign * addend.loggedPages;
  totals.unloggedPages += sign * addend.unloggedPages;
  totals.minutes += sign * addend.minutes;
  totals.timedPages += sign * addend.timedPages;
  totals.timedMinutes += sign * addend.timedMinutes;
  totals.streakSessionCount += sign * addend.streakSessionCount;
}

export function sumTotals(addends: readonly ReadingTotals[]): ReadingTotals {
  const sum = createEmptyTotals();
  addends.forEach((addend) => accumulateTotals(sum, addend, 1));
  return sum;
}

/** False when every figure of `totals` is 0. */
export function hasReading(totals: ReadingTotals): boolean {
  return totals.finishedCount > 0 || totals.streakSessionCount > 0;
}

export function countTotalPages(totals: ReadingTotals): number {
  return totals.loggedPages + totals.unloggedPages;
}

/** Returns null when no session has both pages and minutes. */
export function calculatePagesPerHour(totals: ReadingTotals): number | null {
  return totals.timedMinutes === 0 ? null : (totals.timedPages * 60) / totals.timedMinutes;
}
