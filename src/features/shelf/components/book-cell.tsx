import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { formatAuthors } from '@/domain/books/book-labels';
import { findOpenLoan } from '@/domain/books/loans';
import { calculateProgress } from '@/domain/reading/progress';
import { formatPercent } from '@/domain/text/format-number';
import { playHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/providers/theme-context';

interface BookCellProps {
  book: Book;
  width: number;
  isHighlighted: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (bookId: string) => void;
  onToggle: (bookId: string) => void;
}

/** Memoized, so a change to one book renders one cover. `onOpen` and `onToggle` must be stable. */
export const BookCell = memo(function BookCell({
  book,
  width,
  isHighlighted,
  isSelected,
  onOpen,
  onToggle,
}: BookCellProps): ReactNode {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const loan = findOpenLoan(book);
  const fraction = book.status === 'reading' ? calculateProgress(book).fraction : null;
  const labelParts = [
    book.title,
    formatAuthors(book.authors),
    fraction !== null && `${formatPercent(fraction)} read`,
    loan && `lent to ${loan.borrower}`,
  ];

  function toggleSelection(): void {
    playHaptic('selection');
    onToggle(book.id);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={isSelecting ? toggleSelection : () => onOpen(book.id)}
      onLongPress={toggleSelection}
    >
      {(isSelected ?? isHighlighted) && <View style={styles.outline} />}
      <BookCover book={book} width={width} />
      <View style={styles.marks}>
        {loan && <Tag label="Lent" icon="people" tone="accent" isOverlay style={styles.lentTag} />}
        {fraction !== null && (
          <View style={styles.progressTrack}>
            <View style={[styles.progressFill, { width: `${fraction * 100}%` }]} />
          </View>
        )}
      </View>
      {isSelecting && (
        <View style={styles.selectionMark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: -5,
    borderWidth: 3,
    borderColor: colors.primary,
    borderTopLeftRadius: RADII.coverSelection,
    borderTopRightRadius: RADII.coverSelection,
  },
  marks: { position: 'absolute', left: SPACING.md, right: SPACING.sm, bottom: SPACING.sm, gap: 6 },
  lentTag: { alignSelf: 'flex-end', paddingVertical: 2 },
  progressTrack: { padding: 1.5, borderRadius: RADII.round, backgroundColor: colors.surface },
  progressFill: { height: 4, borderRadius: RADII.round, backgroundColor: colors.primary },
  selectionMark: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
}));
