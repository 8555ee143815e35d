import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COVER_TINTS } from '@/constants/cover-tint';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { formatSeriesPosition } from '@/domain/series/series';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSeries } from '@/hooks/use-series';
import { useColorScheme } from '@/providers/theme-context';

export function SeriesLink({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const color = COVER_TINTS[useColorScheme()].link;
  const series = useSeries(book.seriesId);
  if (series === undefined) return null;

  const label = formatSeriesPosition(series.name, book.seriesNumber);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens the series"
      onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
      style={styles.link}
    >
      <Text variant="overline" numberOfLines={2} style={{ color }}>
        {label}&nbsp;›
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
