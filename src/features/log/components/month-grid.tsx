import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getMonthKey, type LocalDate } from '@/domain/local-date';
import { listMonthWeeks, WEEKDAY_NAMES } from '@/domain/reading/calendar';
import type { HistoryDay } from '@/domain/reading/history';

import { CalendarDay } from './calendar-day';

interface MonthGridProps {
  monthKey: string;
  days: readonly HistoryDay[];
  today: LocalDate;
  selectedDate: LocalDate | undefined;
  onToggleDate: (date: LocalDate) => void;
}

export function MonthGrid({
  monthKey,
  days,
  today,
  selectedDate,
  onToggleDate,
}: MonthGridProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Column key={name} align="center" isFlexible>
            <Text variant="overline" color="textMuted">
              {name.charAt(0)}
            </Text>
          </Column>
        ))}
      </Row>
      {listMonthWeeks(monthKey).map((weekDates) => (
        <Row key={weekDates[0]}>
          {weekDates.map((date) => (
            <Column key={date} isFlexible>
              {getMonthKey(date) === monthKey && (
                <CalendarDay
                  date={date}
                  today={today}
                  entries={days.find((day) => day.date === date)?.entries ?? []}
                  isSelected={date === selectedDate}
                  onPress={() => onToggleDate(date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The narrow padding leaves each day 44 points on a screen 360 points wide.
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
