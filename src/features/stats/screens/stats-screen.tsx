import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabHeader } from '@/components/ui/tab-header';
import { hasReading } from '@/domain/reading/reading-totals';
import { ProView } from '@/features/pro';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { AllTimeTiles } from '../components/all-time-tiles';
import { BadgeGallery } from '../components/badge-gallery';
import { EmptyStats } from '../components/empty-stats';
import { YearDetails } from '../components/year-details';
import { YearDetailsPreview } from '../components/year-details-preview';

export function StatsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const today = useToday();
  const { activity, badges, books, series } = useFocusedLibrary();
  const hasStatistics = hasReading(activity.allTime);
  // The year's details visit every book, so the first render omits them.
  const isFirstRender = useIsFirstRender();

  return (
    <Screen>
      <TabHeader
        overline="All time"
        title="Stats"
        isWide={isTwoPane}
        actions={
          <>
            <IconButton
              icon="flag-outline"
              label="Goals"
              onPress={() => navigation.navigate('Goals')}
            />
            <Button
              label="Recap"
              icon="sparkles"
              isCompact
              onPress={() => navigation.navigate('Recap')}
            />
          </>
        }
      />
      <ScrollContent isWide={isTwoPane}>
        {hasStatistics ? <AllTimeTiles activity={activity} today={today} /> : <EmptyStats />}
        <BadgeGallery badges={badges} activity={activity} today={today} />
        {hasStatistics && !isFirstRender && (
          <ProView feature="detailedStats" preview={<YearDetailsPreview />}>
            <YearDetails books={books} series={series} activity={activity} today={today} />
          </ProView>
        )}
      </ScrollContent>
    </Screen>
  );
}
