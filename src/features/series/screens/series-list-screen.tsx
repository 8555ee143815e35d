import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { VirtualList } from '@/components/ui/virtual-list';
import { buildSeriesList, searchSeriesList } from '@/domain/series/series-list';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { SeriesCard } from '../components/series-card';

export function SeriesListScreen(): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const { series, books } = useFocusedLibrary();
  const [query, setQuery] = useState('');
  const allItems = useMemo(() => buildSeriesList(series, books), [series, books]);
  const matchingItems = searchSeriesList(allItems, query);

  return (
    <Screen>
      <ScreenHeader title="Series" />
      {allItems.length === 0 ? (
        <ScrollContent>
          <EmptyState
            pose="reading"
            title="No series yet"
            message="Give a book a series name and number, and I'll keep the volumes in order."
          >
            <Button label="Add a book" icon="add" onPress={() => navigation.navigate('AddBook')} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <VirtualList
          items={matchingItems}
          getKey={(item) => item.series.id}
          renderItem={(item) => <SeriesCard series={item.series} seriesBooks={item.seriesBooks} />}
          columnCount={isTwoPane ? 2 : 1}
          header={
            <SearchField
              label="Search series"
              placeholder="Find a series"
              value={query}
              onChange={setQuery}
            />
          }
          footer={
            matchingItems.length === 0 && (
              <EmptyState
                pose="searching"
                title="No series by that name"
                message="Try fewer words."
                isCompact
              />
            )
          }
        />
      )}
    </Screen>
  );
}
