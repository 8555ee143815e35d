import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { findNextVolume } from '@/domain/series/next-volume';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { CoverStack } from './cover-stack';
import { NextVolumeRow } from './next-volume-row';
import { SeriesProgress } from './series-progress';
import type { SeriesProps } from '../series-props';

/** It has no label of its own, so that screen readers speak all of its text. */
export function SeriesCard({ series, seriesBooks }: SeriesProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
      style={styles.card}
    >
      <Row gap="md">
        <CoverStack series={series} seriesBooks={seriesBooks} coverWidth={52} />
        <Column gap="xs" isFlexible>
          <Text variant="bookTitle" numberOfLines={2}>
            {series.name}
          </Text>
          <SeriesProgress series={series} seriesBooks={seriesBooks} />
        </Column>
        <Chevron />
      </Row>
      {series.followed && (
        <>
          <Divider />
          <NextVolumeRow
            nextVolume={findNextVolume(series, seriesBooks)}
            accessory={<Tag label="Following" />}
          />
        </>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
