import { BADGE_RULES, type BadgeCode, type BadgeMetric } from '@/constants/badges';

import { formatCount } from '../text/format-number';

const UNIT_NAMES: Record<BadgeMetric, string> = { books: 'book', pages: 'page', streakDays: 'day' };

export function formatBadgeAmount(code: BadgeCode, amount: number): string {
  return formatCount(amount, UNIT_NAMES[BADGE_RULES[code].metric]);
}

export function describeBadgeRule(code: BadgeCode): string {
  const { metric, target } = BADGE_RULES[code];
  const targetText = formatBadgeAmount(code, target);
  switch (metric) {
    case 'books':
      return target === 1 ? 'Finish your first book.' : `Finish ${targetText}.`;
    case 'pages':
      return `Read ${targetText}.`;
    case 'streakDays':
      return `Read for ${targetText} in a row.`;
  }
}
