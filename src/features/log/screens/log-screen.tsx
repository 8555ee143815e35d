import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { parseLocalDate } from '@/domain/local-date';
import { GoalCards } from '@/features/goals';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { CurrentBooks } from '../components/current-books';
import { HistoryLayout } from '../components/history-layout';
import { StreakCard } from '../components/streak-card';
import { useRecentHistory } from '../hooks/use-recent-history';

export function LogScreen(): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const today = useToday();
  const { activity, books, goals } = useFocusedLibrary();
  const { days, loadNextPage } = useRecentHistory(books, activity);

  return (
    <Screen>
      <TabHeader
        overline={format(parseLocalDate(today), 'EEEE d MMMM')}
        title="Log"
        isWide={isTwoPane}
        actions={
          <IconButton
            icon="calendar-outline"
            label="Reading calendar"
            onPress={() => navigation.navigate('ReadingCalendar')}
          />
        }
      />
      <HistoryLayout
        days={days}
        activity={activity}
        today={today}
        emptyState={
          <EmptyState
            pose="sleeping"
            isCompact
            title="No reading logged yet"
            message="Your pages and minutes will appear here, day by day."
          />
        }
        onEndReached={loadNextPage}
      >
        <CurrentBooks books={books} />
        <StreakCard activity={activity} today={today} />
        <GoalCards goals={goals} activity={activity} today={today} />
      </HistoryLayout>
    </Screen>
  );
}
