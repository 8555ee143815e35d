import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Fox } from '@/components/fox/fox';
import { Column, Row } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import { RECAP_COLORS } from '@/constants/recap-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { hasReading } from '@/domain/reading/reading-totals';
import type { Recap } from '@/domain/stats/recap';
import { CanvasText } from '@/features/image-sharing';

import { CoverFan } from './cover-fan';
import { CoverGrid } from './cover-grid';

const MAX_FAN_COVER_COUNT = 5;

/** The centre of a recap: the fox, one book, a fan or a grid, by the number of finished books. */
export function RecapIllustration({ recap }: { recap: Recap }): ReactNode {
  const { books, totals } = recap;
  if (books.length > MAX_FAN_COVER_COUNT) return <CoverGrid books={books} />;
  if (books.length > 1) return <CoverFan books={books} />;

  const [book] = books;
  if (book === undefined) {
    const isReading = hasReading(totals);
    return (
      <Column gap="gutter" align="center">
        <View style={styles.foxCircle}>
          <Fox pose={isReading ? 'reading' : 'sleeping'} size={isReading ? 196 : 300} />
        </View>
        <CanvasText style={styles.caption}>
          {isReading ? 'In the middle of a good story' : 'Resting between stories'}
        </CanvasText>
      </Column>
    );
  }

  return (
    <Row gap="xxl">
      <View style={styles.cover}>
        <BookCover book={book} width={184} />
      </View>
      <Column gap="sm" isFlexible>
        <CanvasText numberOfLines={5} style={styles.title}>
          {book.title}
        </CanvasText>
        <CanvasText numberOfLines={2} style={styles.authors}>
          {book.authors.join(', ')}
        </CanvasText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  foxCircle: { padding: 26, borderRadius: RADII.round, backgroundColor: RECAP_COLORS.panel },
  caption: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 28, color: RECAP_COLORS.text },
  cover: { marginLeft: 10, transform: [{ rotate: '-4deg' }] },
  title: {
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 32,
    lineHeight: 39,
    color: RECAP_COLORS.text,
  },
  authors: { fontSize: 20, lineHeight: 28, color: RECAP_COLORS.accent },
});
