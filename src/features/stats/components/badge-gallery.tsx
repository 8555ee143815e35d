import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BADGE_CODES } from '@/constants/badges';
import { SPACING } from '@/constants/layout';
import type { Badge } from '@/domain/badges/badge';
import { measureCurrentProgress } from '@/domain/badges/badge-progress';
import type { LocalDate } from '@/domain/local-date';
import type { Activity } from '@/domain/reading/activity';

import { BadgeCell } from './badge-cell';

interface BadgeGalleryProps {
  badges: readonly Badge[];
  activity: Activity;
  today: LocalDate;
}

/** The earned badges, followed by the locked ones. */
export function BadgeGallery({ badges, activity, today }: BadgeGalleryProps): ReactNode {
  const lockedCodes = BADGE_CODES.filter((code) => !badges.some((badge) => badge.code === code));
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          Badges
        </Text>
        <Text variant="label" color="primary">
          {badges.length} of {BADGE_CODES.length}
        </Text>
      </Row>
      <Row align="flex-start" justify="center" isWrapping style={styles.grid}>
        {badges.map(({ code, finish }) => (
          <BadgeCell key={code} code={code} finish={finish} />
        ))}
        {lockedCodes.map((code) => (
          <BadgeCell
            key={code}
            code={code}
            progress={measureCurrentProgress(code, activity, today)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md, paddingBottom: SPACING.sm },
});
