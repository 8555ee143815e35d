import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/local-date';
import type { Activity } from '@/domain/reading/activity';
import { listWeekDates } from '@/domain/reading/calendar';
import {
  calculateCurrentStreak,
  calculateLongestStreak,
  isReadingDay,
} from '@/domain/reading/streak';
import { formatNumber } from '@/domain/text/format-number';

import { StreakDay } from './streak-day';

interface StreakCardProps {
  activity: Activity;
  today: LocalDate;
}

export function StreakCard({ activity, today }: StreakCardProps): ReactNode {
  const currentStreak = useMemo(() => calculateCurrentStreak(activity, today), [activity, today]);
  const longestStreak = useMemo(() => calculateLongestStreak(activity), [activity]);
  const hasStreak = currentStreak > 0;
  return (
    <Card>
      <Row gap="sm">
        <Icon name={hasStreak ? 'flame' : 'flame-outline'} size={22} color="streak" />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {hasStreak ? `${formatNumber(currentStreak)}-day streak` : 'Start a streak'}
          </Text>
        </Column>
        {longestStreak > 0 && (
          <Text variant="caption" color="textMuted">
            Best {formatNumber(longestStreak)}
          </Text>
        )}
      </Row>
      <Row justify="space-between">
        {listWeekDates(today).map((date) => (
          <StreakDay
            key={date}
            date={date}
            isToday={date === today}
            hasRead={isReadingDay(activity, date)}
          />
        ))}
      </Row>
      {!isReadingDay(activity, today) && (
        <Text variant="caption" color="textMuted">
          One page or one minute today {hasStreak ? 'keeps it going.' : 'is all it takes.'}
        </Text>
      )}
    </Card>
  );
}
