import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { BookClippings } from '@/domain/kindle/plan-kindle-import';

import { describeAdditions } from '../clipping-counts';

export function BookClippingsCard({
  kindleBook,
  libraryBook,
  quotes,
  notes,
}: BookClippings): ReactNode {
  const [firstQuote] = quotes;
  return (
    <Card>
      <BookRow
        book={libraryBook ?? kindleBook}
        detail={describeAdditions(quotes.length, notes.length)}
        accessory={
          libraryBook ? <Tag label="In library" /> : <Tag label="New book" tone="accent" />
        }
      />
      {firstQuote && (
        <Text variant="quote" color="textMuted" numberOfLines={2}>
          “{firstQuote.text}”
        </Text>
      )}
    </Card>
  );
}
