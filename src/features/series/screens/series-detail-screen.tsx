import { type ReactNode, useMemo } from 'react';

import { CoverBackdrop } from '@/components/books/cover-backdrop';
import { LibraryBookCard } from '@/components/books/library-book-card';
import { SidePaneLayout } from '@/components/side-pane-layout';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { VirtualList } from '@/components/ui/virtual-list';
import type { Book } from '@/domain/books/book';
import { formatVolumeNumber } from '@/domain/series/series';
import { listVolumes } from '@/domain/series/series-volumes';
import { formatCount } from '@/domain/text/format-number';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSeries } from '@/hooks/use-series';
import type { ScreenProps } from '@/types/navigation';

import { SeriesInsights } from '../components/series-insights';
import { SeriesSummary } from '../components/series-summary';

export function SeriesDetailScreen({ route }: ScreenProps<'SeriesDetail'>): ReactNode {
  const { seriesId } = route.params;
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const series = useSeries(seriesId);
  const { books } = useFocusedLibrary();
  const seriesBooks = useMemo(() => listVolumes(books, seriesId), [books, seriesId]);
  useCloseWhenDeleted(series);
  if (series === undefined) return null;

  const openEditor = (): void => navigation.navigate('SeriesEditor', { seriesId });
  const summary = <SeriesSummary series={series} seriesBooks={seriesBooks} />;
  const insights = <SeriesInsights series={series} seriesBooks={seriesBooks} />;
  const totalLabel = series.totalVolumes === null ? 'Set total' : `${series.totalVolumes} in total`;

  return (
    <Screen backdrop={seriesBooks[0] && <CoverBackdrop book={seriesBooks[0]} />}>
      <ScreenHeader
        actions={<IconButton icon="create-outline" label="Edit series" onPress={openEditor} />}
      />
      <SidePaneLayout
        sidePane={
          <>
            {summary}
            {insights}
          </>
        }
      >
        <VirtualList
          items={seriesBooks}
          getKey={(book) => book.id}
          renderItem={renderVolume}
          header={
            <>
              {!isTwoPane && summary}
              <Section
                title={`${formatCount(seriesBooks.length, 'book')} in your library`}
                trailing={
                  <Button label={totalLabel} variant="text" isCompact onPress={openEditor} />
                }
              />
            </>
          }
          footer={!isTwoPane && insights}
        />
      </SidePaneLayout>
    </Screen>
  );
}

function renderVolume(book: Book): ReactNode {
  return <LibraryBookCard book={book} detail={formatVolumeNumber(book.seriesNumber)} />;
}
