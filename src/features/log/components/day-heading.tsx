import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { LocalDate } from '@/domain/local-date';
import type { ReadingTotals } from '@/domain/reading/reading-totals';
import { formatReadingAmount } from '@/domain/reading/session-labels';
import { formatRelativeDate } from '@/domain/text/format-date';

interface DayHeadingProps {
  date: LocalDate;
  today: LocalDate;
  totals: ReadingTotals;
}

export function DayHeading({ date, today, totals }: DayHeadingProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" isWrapping style={styles.heading}>
      <Text role="heading" variant="overline" color="textMuted">
        {formatRelativeDate(date, today)}
      </Text>
      <Text variant="footnote" color="textMuted">
        {formatReadingAmount(totals.loggedPages, totals.minutes)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.md },
});
