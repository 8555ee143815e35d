import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatAuthors } from '@/domain/books/book-labels';
import { findNextVolume } from '@/domain/series/next-volume';
import { useLibraryStore } from '@/providers/library-provider';
import { updateSeries } from '@/store/actions/series-actions';
import { attemptWrite } from '@/store/attempt-write';

import { CoverStack } from './cover-stack';
import { NextVolumeRow } from './next-volume-row';
import { SeriesProgress } from './series-progress';
import { StartVolumeButton } from './start-volume-button';
import type { SeriesProps } from '../series-props';

export function SeriesSummary({ series, seriesBooks }: SeriesProps): ReactNode {
  const store = useLibraryStore();
  const authors = [...new Set(seriesBooks.flatMap((book) => book.authors))];
  const nextVolume = findNextVolume(series, seriesBooks);

  function toggleFollowed(): void {
    attemptWrite(() => updateSeries(store, series.id, { followed: !series.followed }));
  }

  return (
    <>
      <Row gap="lg">
        <CoverStack series={series} seriesBooks={seriesBooks} coverWidth={100} />
        <Column gap="md" align="flex-start" isFlexible>
          <Column gap="xs" style={styles.titles}>
            <Text role="heading" variant="bookTitleLarge" numberOfLines={4}>
              {series.name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {formatAuthors(authors)}
            </Text>
          </Column>
          <Button
            label={series.followed ? 'Unfollow' : 'Follow'}
            icon={series.followed ? 'heart' : 'heart-outline'}
            variant={series.followed ? 'outlined' : 'primary'}
            isCompact
            onPress={toggleFollowed}
          />
        </Column>
      </Row>
      <Card>
        <SeriesProgress series={series} seriesBooks={seriesBooks} />
        <NextVolumeRow
          nextVolume={nextVolume}
          accessory={
            nextVolume?.book?.status === 'tbr' && <StartVolumeButton book={nextVolume.book} />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { alignSelf: 'stretch' },
});
