import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getMonthKey, type LocalDate } from '@/domain/local-date';
import { formatPeriod, shiftPeriod } from '@/domain/period';
import { type Activity, calculatePeriodTotals } from '@/domain/reading/activity';
import { countTotalPages } from '@/domain/reading/reading-totals';
import { formatReadingAmount } from '@/domain/reading/session-labels';

interface MonthSelectorProps {
  monthKey: string;
  activity: Activity;
  today: LocalDate;
  onChange: (monthKey: string) => void;
}

/** The month's name and totals, between buttons for the adjacent months. */
export function MonthSelector({
  monthKey,
  activity,
  today,
  onChange,
}: MonthSelectorProps): ReactNode {
  const totals = calculatePeriodTotals(activity, monthKey);

  return (
    <Row gap="md">
      <IconButton
        icon="arrow-back"
        label="Previous month"
        variant="tonal"
        onPress={() => onChange(shiftPeriod(monthKey, -1))}
      />
      <Column aria-live="polite" isFlexible>
        <Text role="heading" variant="headline" align="center">
          {formatPeriod(monthKey)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {formatReadingAmount(countTotalPages(totals), totals.minutes) || 'No pages or minutes'}
        </Text>
      </Column>
      <IconButton
        icon="arrow-forward"
        label="Next month"
        variant="tonal"
        isDisabled={monthKey >= getMonthKey(today)}
        onPress={() => onChange(shiftPeriod(monthKey, 1))}
      />
    </Row>
  );
}
