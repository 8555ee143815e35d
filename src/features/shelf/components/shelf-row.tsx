import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { Book } from '@/domain/books/book';
import { abbreviateAuthor } from '@/domain/shelves/author-name';
import { ShelfBoard } from '@/features/themes';

import { BookCell } from './book-cell';
import { BOARD_OVERHANG, COVER_GAP } from '../grid-layout';

export interface ShelfRowProps {
  books: readonly Book[];
  coverWidth: number;
  themeId: string;
  /** The book whose journal is open beside the shelf. */
  highlightedBookId: string | null;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onOpenBook: (bookId: string) => void;
  onToggleBook: (bookId: string) => void;
}

/** Covers on one board, with their authors beneath it. */
export function ShelfRow({
  books,
  coverWidth,
  themeId,
  highlightedBookId,
  selectedIds,
  onOpenBook,
  onToggleBook,
}: ShelfRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Row style={styles.covers}>
        {books.map((book, columnIndex) => (
          <BookCell
            // A key by column lets FlashList reuse the cells of a recycled row.
            key={columnIndex}
            book={book}
            width={coverWidth}
            isHighlighted={book.id === highlightedBookId}
            isSelected={selectedIds?.has(book.id)}
            onOpen={onOpenBook}
            onToggle={onToggleBook}
          />
        ))}
      </Row>
      <ShelfBoard themeId={themeId} />
      <Row aria-hidden style={styles.captions}>
        {books.map((book, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.caption, { width: coverWidth + COVER_GAP }]}
          >
            {abbreviateAuthor(book.authors[0] ?? '')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  covers: { gap: COVER_GAP, paddingHorizontal: BOARD_OVERHANG },
  captions: { minHeight: SPACING.xxl, paddingHorizontal: BOARD_OVERHANG - COVER_GAP / 2 },
  caption: { paddingHorizontal: 2 },
});
