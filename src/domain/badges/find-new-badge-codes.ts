import { BADGE_CODES, BADGE_RULES, type BadgeCode, type BadgeMetric } from '@/constants/badges';

import type { Badge } from './badge';
import type { LocalDate } from '../local-date';
import type { Activity } from '../reading/activity';
import { countTotalPages } from '../reading/reading-totals';
import { calculateStreakContaining } from '../reading/streak';

/**
 * Returns the badges whose targets `activity` meets and that are not in `earnedBadges`.
 * `changedDates` are the dates of the new or edited sessions: no other streak can have grown.
 */
export function findNewBadgeCodes(
  earnedBadges: readonly Badge[],
  activity: Activity,
  changedDates: readonly LocalDate[],
): BadgeCode[] {
  return BADGE_CODES.filter((code) => {
    const { metric, target } = BADGE_RULES[code];
    const isEarned = earnedBadges.some((badge) => badge.code === code);
    return !isEarned && measureMetric(metric, activity, changedDates) >= target;
  });
}

function measureMetric(
  metric: BadgeMetric,
  activity: Activity,
  changedDates: readonly LocalDate[],
): number {
  switch (metric) {
    case 'books':
      return activity.allTime.finishedCount;
    case 'pages':
      return countTotalPages(activity.allTime);
    case 'streakDays':
      return Math.max(0, ...changedDates.map((date) => calculateStreakContaining(activity, date)));
  }
}
