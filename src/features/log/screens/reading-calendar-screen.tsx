import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { getMonthKey, type LocalDate } from '@/domain/local-date';
import { listActiveDates, listHistoryDays } from '@/domain/reading/history';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useToday } from '@/hooks/use-today';

import { HistoryLayout } from '../components/history-layout';
import { MonthGrid } from '../components/month-grid';
import { MonthSelector } from '../components/month-selector';

export function ReadingCalendarScreen(): ReactNode {
  const today = useToday();
  const { activity, books } = useFocusedLibrary();
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const days = useMemo(
    () => listHistoryDays(books, listActiveDates(activity, monthKey)),
    [activity, books, monthKey],
  );
  const selectedDay = days.find(({ date }) => date === selectedDate);

  return (
    <Screen>
      <ScreenHeader title="Reading calendar" />
      <HistoryLayout
        days={selectedDay ? [selectedDay] : days}
        activity={activity}
        today={today}
        emptyState={
          <EmptyState
            pose="sleeping"
            isCompact
            title="Nothing logged this month"
            message="Forgot to log a day? You can choose an earlier date in Log progress."
          />
        }
      >
        <MonthSelector
          monthKey={monthKey}
          activity={activity}
          today={today}
          onChange={setMonthKey}
        />
        <MonthGrid
          monthKey={monthKey}
          days={days}
          today={today}
          selectedDate={selectedDay?.date}
          onToggleDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
        />
      </HistoryLayout>
    </Screen>
  );
}
