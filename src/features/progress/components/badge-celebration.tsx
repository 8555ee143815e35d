import type { ReactNode } from 'react';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BADGE_RULES, type BadgeMetric } from '@/constants/badges';
import type { Badge } from '@/domain/badges/badge';

import { CelebrationHero } from './celebration-hero';
import { EarnedBadgeCard } from './earned-badge-card';

const MESSAGES: Record<BadgeMetric, string> = {
  books: 'Your Finished shelf is growing.',
  streakDays: 'You made time to read every single day.',
  pages: 'A few pages at a time, and look how far you got.',
};

/** Features the first of `badges`, and lists the others. */
export function BadgeCelebration({ badges }: { badges: readonly Badge[] }): ReactNode {
  const [firstBadge, ...otherBadges] = badges;
  if (firstBadge === undefined) return null;

  const { name, metric } = BADGE_RULES[firstBadge.code];
  return (
    <>
      <CelebrationHero>
        <BadgeMedal code={firstBadge.code} finish={firstBadge.finish} size={140} />
      </CelebrationHero>
      <Column gap="xs">
        <Text variant="overline" color="accent" align="center">
          Badge earned
        </Text>
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        <Text color="textMuted" align="center">
          {MESSAGES[metric]} Your badges are on the Stats tab.
        </Text>
      </Column>
      {otherBadges.map((badge) => (
        <EarnedBadgeCard key={badge.code} badge={badge} />
      ))}
    </>
  );
}
