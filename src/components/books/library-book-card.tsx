import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Book, BookStatus } from '@/domain/books/book';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { BookRow } from './book-row';
import { TouchableCard } from '../ui/card';
import { Tag } from '../ui/tag';
import type { Tone } from '../ui/tone';

const STATUS_TONES: Record<BookStatus, Tone> = {
  wishlist: 'accent',
  tbr: 'neutral',
  reading: 'primary',
  finished: 'primary',
  dnf: 'neutral',
};

/** A book with its status, which opens its journal. */
export function LibraryBookCard({ book, detail }: { book: Book; detail: string }): ReactNode {
  const navigation = useRootNavigation();
  const statusLabel = STATUS_LABELS[book.status];
  return (
    <TouchableCard
      aria-label={`${book.title}, ${detail}, ${statusLabel}`}
      onPress={() => navigation.navigate('BookJournal', { bookId: book.id })}
      style={styles.card}
    >
      <BookRow
        book={book}
        detail={detail}
        accessory={<Tag label={statusLabel} tone={STATUS_TONES[book.status]} />}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
