import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getMonthKey, type LocalDate } from '@/domain/local-date';
import { formatPeriod, shiftPeriod } from '@/domain/period';
import { type Activity, calculatePeriodTotals } from '@/domain/reading/activity';
import { countTotalPages } from '@/domain/reading/reading-totals';
import { formatReadingAmount } from '@/domain/reading/session-labels';
import { useAnnouncementRequest } from '@/hooks/use-announcement';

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
  const title = formatPeriod(monthKey);
  const summary =
    formatReadingAmount(countTotalPages(totals), totals.minutes) || 'No pages or minutes';
  const requestAnnouncement = useAnnouncementRequest(`${title}. ${summary}`);

  function shiftMonth(monthCount: number): void {
    onChange(shiftPeriod(monthKey, monthCount));
    requestAnnouncement();
  }

  return (
    <Row gap="md">
      <IconButton
        icon="arrow-back"
        label="Previous month"
        variant="tonal"
        onPress={() => shiftMonth(-1)}
      />
      <Column isFlexible>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {summary}
        </Text>
      </Column>
      <IconButton
        icon="arrow-forward"
        label="Next month"
        variant="tonal"
        isDisabled={monthKey >= getMonthKey(today)}
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}
