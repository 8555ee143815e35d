import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import type { SuggestedBook } from '@/domain/suggestions/suggested-book';

import type { WishlistAdditions } from '../hooks/use-wishlist-additions';

interface SuggestionCardProps {
  book: SuggestedBook;
  detail: string;
  additions: WishlistAdditions;
}

export function SuggestionCard({ book, detail, additions }: SuggestionCardProps): ReactNode {
  const action = additions.isAdded(book) ? (
    <Tag label="On wishlist" icon="checkmark" tone="accent" />
  ) : (
    <Button
      label="Wishlist"
      accessibilityLabel={`Add to wishlist: ${book.title}`}
      icon="add"
      variant="tonal"
      isCompact
      onPress={() => additions.addBook(book)}
    />
  );
  return (
    <Card>
      <BookRow book={{ ...book, coverUri: book.coverUrl }} detail={detail} trailing={action} />
    </Card>
  );
}
