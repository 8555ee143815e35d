import type { ReactNode } from 'react';

import { BookCover } from '@/components/books/book-cover';
import { RatingInput } from '@/components/books/rating-input';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Badge } from '@/domain/badges/badge';
import type { Book } from '@/domain/books/book';
import { useBookUpdate } from '@/hooks/use-book-update';

import { CelebrationHero } from './celebration-hero';
import { EarnedBadgeCard } from './earned-badge-card';
import { ReadThroughTags } from './read-through-tags';

interface FinishCelebrationProps {
  book: Book;
  badges: readonly Badge[];
}

export function FinishCelebration({ book, badges }: FinishCelebrationProps): ReactNode {
  const { applyUpdate } = useBookUpdate(book.id);

  function saveRating(rating: number | null): void {
    applyUpdate((storedBook) => ({ ...storedBook, rating }));
  }

  return (
    <>
      <CelebrationHero>
        <BookCover book={book} width={104} />
      </CelebrationHero>
      <Column gap="sm">
        <Text role="heading" variant="overline" color="primary" align="center">
          You finished
        </Text>
        <Text variant="bookTitleLarge" align="center" numberOfLines={3}>
          {book.title}
        </Text>
        <ReadThroughTags book={book} />
      </Column>
      <Card>
        <Column gap="xs" align="center">
          <Text variant="bodyStrong">How was it?</Text>
          <RatingInput value={book.rating} starSize={38} onChange={saveRating} />
        </Column>
      </Card>
      {badges.map((badge) => (
        <EarnedBadgeCard key={badge.code} badge={badge} />
      ))}
    </>
  );
}
