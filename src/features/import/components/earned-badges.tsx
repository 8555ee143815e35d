import type { ReactNode } from 'react';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BADGE_RULES, type BadgeCode } from '@/constants/badges';
import { formatCount } from '@/domain/text/format-number';

export function EarnedBadges({ codes }: { codes: readonly BadgeCode[] }): ReactNode {
  return (
    <Section title={`${formatCount(codes.length, 'badge')} earned`}>
      <Card>
        <Row gap="xl" justify="center" isWrapping>
          {codes.map((code) => (
            <Column key={code} gap="xs" align="center">
              <BadgeMedal code={code} size={60} />
              <Text variant="footnote">{BADGE_RULES[code].name}</Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
