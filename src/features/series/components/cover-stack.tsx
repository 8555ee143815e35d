import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover, COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { RADII } from '@/constants/layout';
import { sortVolumes } from '@/domain/series/series-volumes';
import { createThemedStyles } from '@/providers/theme-context';

import type { SeriesProps } from '../series-props';

/** In drawing order, so the first volume is in front. */
const VOLUME_INDEXES = [2, 1, 0];
/** How far each cover extends past the one in front, and how much smaller it is, as a fraction. */
const DEPTH_RATIO = 0.12;

/** The first volumes' covers, one behind the other. An absent volume is blank. */
export function CoverStack({
  series,
  seriesBooks,
  coverWidth,
}: SeriesProps & { coverWidth: number }): ReactNode {
  const styles = useStyles();
  const books = seriesBooks.length === 0 ? [{ title: series.name }] : sortVolumes(seriesBooks);
  const step = coverWidth * DEPTH_RATIO;
  const stackWidth = coverWidth + step * (VOLUME_INDEXES.length - 1);

  function renderCover(index: number): ReactNode {
    const book = books[index];
    const width = coverWidth - step * index;
    return (
      <View key={index} style={[styles.cover, { left: 2 * step * index }]}>
        {book ? (
          <BookCover book={book} width={width} />
        ) : (
          <View style={[styles.blankCover, { width }]} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.stack, { width: stackWidth, height: coverWidth * COVER_HEIGHT_RATIO }]}>
      {VOLUME_INDEXES.map(renderCover)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { justifyContent: 'center' },
  cover: { position: 'absolute' },
  blankCover: {
    aspectRatio: 1 / COVER_HEIGHT_RATIO,
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
