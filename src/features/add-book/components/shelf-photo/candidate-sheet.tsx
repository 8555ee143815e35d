import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { formatAuthors } from '@/domain/books/book-labels';
import type { CatalogueBook } from '@/lib/api/api-types';

import type { FoundMatch } from '../../hooks/use-spine-matches';
import { CatalogueBookRow } from '../catalogue-book-row';

interface CandidateSheetProps {
  match: FoundMatch;
  onSelect: (book: CatalogueBook) => void;
  onEnterManually: () => void;
  onClose: () => void;
}

/** The other search results for a spine title. It closes before it reports a choice. */
export function CandidateSheet({
  match,
  onSelect,
  onEnterManually,
  onClose,
}: CandidateSheetProps): ReactNode {
  function handleSelect(book: CatalogueBook): void {
    onClose();
    onSelect(book);
  }

  function handleManualEntry(): void {
    onClose();
    onEnterManually();
  }

  return (
    <Sheet title="Which book is it?" onClose={onClose}>
      <Column role="radiogroup" aria-label={`Matches for ${match.title}`} gap="md">
        {match.candidates.map((book) => (
          <Touchable
            key={book.externalId}
            role="radio"
            aria-label={`${book.title} by ${formatAuthors(book.authors)}`}
            aria-checked={book === match.book}
            haptic="selection"
            onPress={() => handleSelect(book)}
          >
            <CatalogueBookRow
              book={book}
              trailing={<SelectionMark isSelected={book === match.book} />}
            />
          </Touchable>
        ))}
      </Column>
      <Button
        label="Add it manually"
        icon="create-outline"
        variant="tonal"
        onPress={handleManualEntry}
      />
    </Sheet>
  );
}
