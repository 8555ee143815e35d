import { BADGE_RULES, type BadgeCode } from '@/constants/badges';

import type { LocalDate } from '../local-date';
import type { Activity } from '../reading/activity';
import { countTotalPages } from '../reading/reading-totals';
import { calculateCurrentStreak } from '../reading/streak';

/** Returns the books, pages or days toward the badge, up to its target. */
export function measureBadgeProgress(
  code: BadgeCode,
  activity: Activity,
  calculateStreak: () => number,
): number {
  const { metric, target } = BADGE_RULES[code];
  switch (metric) {
    case 'books':
      return Math.min(target, activity.allTime.finishedCount);
    case 'pages':
      return Math.min(target, countTotalPages(activity.allTime));
    case 'streakDays':
      return Math.min(target, calculateStreak());
  }
}

/** The progress shown on a locked badge. Only the current streak can still reach a target. */
export function measureCurrentProgress(
  code: BadgeCode,
  activity: Activity,
  today: LocalDate,
): number {
  return measureBadgeProgress(code, activity, () => calculateCurrentStreak(activity, today));
}
