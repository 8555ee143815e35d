import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Book } from '@/domain/books/book';
import { LoanSection } from '@/features/loans';
import { useBookUpdate } from '@/hooks/use-book-update';

import { MetadataSection } from './metadata-section';
import { MoodsRow } from './moods-row';
import { ReadingHistory } from './reading-history';
import { ShelvesRow } from './shelves-row';

/** The sections below the journal's lists. */
export function JournalDetails({ book }: { book: Book }): ReactNode {
  const { applyUpdate } = useBookUpdate(book.id);
  const isOnWishlist = book.status === 'wishlist';
  return (
    <>
      {(!isOnWishlist || book.loans.length > 0) && <LoanSection book={book} />}
      <ReadingHistory book={book} />
      <Section title="In your library">
        <ListCard>
          <ShelvesRow book={book} />
          <MoodsRow book={book} />
          {!isOnWishlist && (
            <SwitchRow
              icon="home"
              title="I own this book"
              description="Turn off for a borrowed copy"
              isOn={book.owned}
              onChange={(owned) => applyUpdate((storedBook) => ({ ...storedBook, owned }))}
            />
          )}
        </ListCard>
      </Section>
      <MetadataSection book={book} />
    </>
  );
}
