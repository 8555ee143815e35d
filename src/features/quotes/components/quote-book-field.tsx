import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { TouchableCard } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import { useLibrary } from '@/providers/library-provider';

import { BookPickerSheet } from './book-picker-sheet';

interface QuoteBookFieldProps {
  book: Book | undefined;
  hasError: boolean;
  onChange: (book: Book) => void;
}

export function QuoteBookField({ book, hasError, onChange }: QuoteBookFieldProps): ReactNode {
  const books = useLibrary((state) => state.books);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chevron = <Icon name="chevron-down" size={18} color="textMuted" />;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Column gap="xs">
      <TouchableCard
        aria-label={book ? `Book: ${book.title}` : 'Choose a book'}
        onPress={openPicker}
      >
        {book ? (
          <BookRow book={book} trailing={chevron} />
        ) : (
          <Row gap="md">
            <IconTile icon="book" tone={hasError ? 'error' : 'primary'} />
            <Column isFlexible>
              <Text variant="bodyStrong">Choose a book</Text>
            </Column>
            {chevron}
          </Row>
        )}
      </TouchableCard>
      {hasError && <FieldError message="Choose the book that this quote is from." />}
      {isPickerOpen && (
        <BookPickerSheet
          title="Which book?"
          books={books}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
