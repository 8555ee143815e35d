import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { formatVolumeNumber, type Series } from '@/domain/series/series';
import { listMissingVolumes, suggestTotalVolumes } from '@/domain/suggestions/missing-volumes';
import { getSuggestionKey } from '@/domain/suggestions/suggested-book';
import { useCatalogueSearch } from '@/hooks/use-catalogue-search';

import { CatalogueStatus } from './catalogue-status';
import { SuggestionCard } from './suggestion-card';
import { TotalVolumesNotice } from './total-volumes-notice';
import { useInitialBooks } from '../hooks/use-initial-books';
import { useWishlistAdditions } from '../hooks/use-wishlist-additions';

export function MissingVolumeList({ series }: { series: Series }): ReactNode {
  const initialBooks = useInitialBooks();
  const additions = useWishlistAdditions('seriesInsights');
  const search = useCatalogueSearch({ series: series.name });
  const volumes = useMemo(
    () => listMissingVolumes(series, initialBooks, search.data ?? []),
    [series, initialBooks, search.data],
  );
  const suggestedTotal = suggestTotalVolumes(series, initialBooks, volumes);

  return (
    <VirtualList
      items={search.isLoading ? [] : volumes}
      getKey={getSuggestionKey}
      renderItem={(volume) => (
        <SuggestionCard
          book={volume}
          detail={formatVolumeNumber(volume.seriesNumber)}
          additions={additions}
        />
      )}
      header={
        <>
          <Column>
            <Text variant="overline" color="textMuted">
              Not in your library
            </Text>
            <Text variant="bookTitleLarge">{series.name}</Text>
          </Column>
          <CatalogueStatus
            searches={[search]}
            offlineMessage="These are the gaps in your numbering. Connect to see their titles."
          />
          {suggestedTotal !== null && (
            <TotalVolumesNotice seriesId={series.id} totalVolumes={suggestedTotal} />
          )}
        </>
      }
      footer={
        !search.isLoading &&
        volumes.length === 0 && (
          <EmptyState
            pose="celebrating"
            title="No gaps that I can see"
            message="If the series has more volumes, set its total on the series page."
            isCompact
          />
        )
      }
    />
  );
}
