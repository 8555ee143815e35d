import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { CanvasText } from '@/features/image-sharing';

interface CardSourceProps {
  book: Book;
  page: number | null;
  color: string;
  align?: 'left' | 'center';
  style?: StyleProp<ViewStyle>;
}

/** The title, authors and page that a card credits. */
export function CardSource({
  book,
  page,
  color,
  align = 'left',
  style,
}: CardSourceProps): ReactNode {
  const details = [book.authors.join(', '), page === null ? '' : `p. ${page}`].filter(Boolean);
  const textStyle = { color, textAlign: align };
  return (
    <View style={style}>
      <CanvasText numberOfLines={2} style={[styles.title, textStyle]}>
        {getMainTitle(book.title)}
      </CanvasText>
      {details.length > 0 && (
        <CanvasText numberOfLines={2} style={[styles.details, textStyle]}>
          {details.join(' · ')}
        </CanvasText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 25, lineHeight: 33 },
  details: { fontSize: 18, lineHeight: 27 },
});
