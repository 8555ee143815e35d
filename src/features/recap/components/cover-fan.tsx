import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BookCover, COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { Column } from '@/components/ui/stack';
import type { Recap } from '@/domain/stats/recap';

const COVER_WIDTH = 176;
const MAX_STEP = 164;
/** The distance between the centres of the outermost covers. */
const MAX_SPREAD = 296;

/** Two or more overlapping covers, with the middle one in front. */
export function CoverFan({ books }: Pick<Recap, 'books'>): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.fan}>
      {books.map((book, index) => (
        <View key={index} style={[styles.cover, calculatePlacement(index, books.length)]}>
          <BookCover book={book} width={COVER_WIDTH} />
        </View>
      ))}
    </Column>
  );
}

function calculatePlacement(index: number, coverCount: number): ViewStyle {
  const offset = index - (coverCount - 1) / 2;
  const depth = Math.floor(Math.abs(offset));
  const step = Math.min(MAX_STEP, MAX_SPREAD / (coverCount - 1));
  return {
    zIndex: coverCount - depth,
    transform: [
      { translateX: offset * step },
      { translateY: depth * 16 },
      { rotate: `${offset * 8}deg` },
      { scale: 1 - depth * 0.14 },
    ],
  };
}

const styles = StyleSheet.create({
  fan: { height: COVER_WIDTH * COVER_HEIGHT_RATIO },
  cover: { position: 'absolute' },
});
