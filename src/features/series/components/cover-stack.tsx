import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover, COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { sortVolumes } from '@/domain/series/series-volumes';

import type { SeriesProps } from '../series-props';

const MAX_COVER_COUNT = 3;
/** How far each cover extends past the one in front, and how much smaller it is, as a fraction. */
const DEPTH_RATIO = 0.12;

/** The first volumes' covers, one behind the other. */
export function CoverStack({
  series,
  seriesBooks,
  coverWidth,
}: SeriesProps & { coverWidth: number }): ReactNode {
  const books = sortVolumes(seriesBooks).slice(0, MAX_COVER_COUNT);
  const step = coverWidth * DEPTH_RATIO;
  const width = coverWidth + step * (MAX_COVER_COUNT - 1);
  return (
    <View style={[styles.stack, { width, height: coverWidth * COVER_HEIGHT_RATIO }]}>
      {books.length === 0 && <BookCover book={{ title: series.name }} width={coverWidth} />}
      {books.map((book, index) => (
        <View
          key={book.id}
          style={[styles.cover, { left: 2 * step * index, zIndex: MAX_COVER_COUNT - index }]}
        >
          <BookCover book={book} width={coverWidth - step * index} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { justifyContent: 'center' },
  cover: { position: 'absolute' },
});
