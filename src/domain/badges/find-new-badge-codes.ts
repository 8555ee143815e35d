import { BADGE_CODES, BADGE_RULES, type BadgeCode } from '@/constants/badges';

import type { Badge } from './badge';
import { measureBadgeProgress } from './badge-progress';
import type { LocalDate } from '../local-date';
import type { Activity } from '../reading/activity';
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
  const calculateStreak = (): number =>
    Math.max(0, ...changedDates.map((date) => calculateStreakContaining(activity, date)));
  return BADGE_CODES.filter(
    (code) =>
      !earnedBadges.some((badge) => badge.code === code) &&
      measureBadgeProgress(code, activity, calculateStreak) === BADGE_RULES[code].target,
  );
}
