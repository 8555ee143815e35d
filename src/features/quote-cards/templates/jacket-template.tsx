import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { getCoverDesign } from '@/domain/books/cover-design';

import { CardSource } from './card-source';
import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.jacket;

export const JACKET_TEMPLATE: CardTemplate = {
  id: 'jacket',
  name: 'Jacket',
  isPro: true,
  palette,
  swatchTextColor: palette.accent,
  typography: {
    fontFamily: FONT_FAMILIES.serif,
    lineHeight: 1.3,
    isCentered: false,
    verticalAlign: 'center',
  },
  Layout: JacketLayout,
};

/** A speech bubble from the book's cover, on the cover's own colours. */
function JacketLayout({ book, page, children }: CardLayoutProps): ReactNode {
  const { background, foreground } = getCoverDesign(book.title);
  return (
    <View style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.bubble}>
        <View style={styles.bubbleTail} />
        {children}
      </View>
      <View style={styles.footer}>
        <View style={[styles.coverFrame, { backgroundColor: foreground }]}>
          <BookCover book={book} width={84} />
        </View>
        <CardSource book={book} page={page} color={foreground} style={styles.source} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 32, padding: 30 },
  bubble: {
    flex: 1,
    paddingHorizontal: 34,
    paddingVertical: 28,
    borderRadius: 32,
    backgroundColor: palette.shape,
  },
  bubbleTail: {
    position: 'absolute',
    left: 50,
    bottom: -13,
    width: 32,
    height: 32,
    borderRadius: 4,
    backgroundColor: palette.shape,
    transform: [{ rotate: '45deg' }],
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 26, paddingLeft: 22 },
  coverFrame: { padding: 3, borderRadius: 8, transform: [{ rotate: '-5deg' }] },
  source: { flex: 1 },
});
