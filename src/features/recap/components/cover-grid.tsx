import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Column, Row } from '@/components/ui/stack';
import { RECAP_COLORS } from '@/constants/recap-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Recap } from '@/domain/stats/recap';
import { CanvasText } from '@/features/image-sharing';
import { useIsFirstRender } from '@/hooks/use-is-first-render';

import { arrangeCoverGrid, BOARD_HEIGHT, COVER_GAP, ROW_GAP } from '../recap-layout';

/** Rows of covers on shelf boards. The last cell counts the books that do not fit. */
export function CoverGrid({ books }: Pick<Recap, 'books'>): ReactNode {
  // Mounting 35 covers takes as long as the rest of the screen.
  const isFirstRender = useIsFirstRender();
  if (isFirstRender) return null;

  const { rows, coverWidth, overflowCount } = arrangeCoverGrid(books);
  return (
    <View style={styles.grid}>
      {rows.map((rowBooks, rowIndex) => (
        <View key={rowIndex}>
          <Row align="stretch" justify="center" style={styles.row}>
            {rowBooks.map((book, index) => (
              <BookCover key={index} book={book} width={coverWidth} />
            ))}
            {overflowCount > 0 && rowIndex === rows.length - 1 && (
              <Column justify="center" style={[styles.overflowCell, { minWidth: coverWidth }]}>
                <CanvasText style={styles.overflowText}>+{overflowCount}</CanvasText>
              </Column>
            )}
          </Row>
          <View style={styles.board} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: ROW_GAP },
  row: { gap: COVER_GAP },
  board: { height: BOARD_HEIGHT, borderRadius: 3, backgroundColor: RECAP_COLORS.board },
  overflowCell: { borderRadius: 4, backgroundColor: RECAP_COLORS.panel },
  overflowText: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 15,
    color: RECAP_COLORS.text,
    textAlign: 'center',
  },
});
