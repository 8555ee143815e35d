import type { ReactNode } from 'react';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BADGE_RULES } from '@/constants/badges';
import type { Badge } from '@/domain/badges/badge';

export function EarnedBadgeCard({ badge }: { badge: Badge }): ReactNode {
  return (
    <Card>
      <Row gap="lg">
        <BadgeMedal code={badge.code} finish={badge.finish} size={56} />
        <Column isFlexible>
          <Text variant="overline" color="accent">
            Badge earned
          </Text>
          <Text variant="heading">{BADGE_RULES[badge.code].name}</Text>
        </Column>
      </Row>
    </Card>
  );
}
