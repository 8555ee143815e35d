import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { WISHLIST_CARD_COLORS } from '@/constants/sharing-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import type { WishlistCard } from '@/domain/sharing/wishlist-card';
import { CanvasText } from '@/features/image-sharing';

import { ENTRY_LAYOUTS } from '../wishlist-card-layout';

interface WishlistEntryProps {
  book: Book;
  layout: WishlistCard['layout'];
}

export function WishlistEntry({ book, layout }: WishlistEntryProps): ReactNode {
  const { columnCount, height, coverWidth, titleSize, titleLineCount, authorSize } =
    ENTRY_LAYOUTS[layout];
  return (
    <Row
      gap={layout === 'grid' ? 'md' : 'gutter'}
      style={[styles.entry, { width: `${100 / columnCount}%`, height }]}
    >
      <BookCover book={book} width={coverWidth} />
      <Column isFlexible>
        <CanvasText
          numberOfLines={titleLineCount}
          style={[styles.title, { fontSize: titleSize, lineHeight: titleSize * 1.3 }]}
        >
          {book.title}
        </CanvasText>
        <CanvasText
          numberOfLines={1}
          style={[styles.author, { fontSize: authorSize, lineHeight: authorSize * 1.6 }]}
        >
          {formatAuthors(book.authors)}
        </CanvasText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.xs },
  title: { color: WISHLIST_CARD_COLORS.title, fontFamily: FONT_FAMILIES.serif },
  author: { color: WISHLIST_CARD_COLORS.author },
});
