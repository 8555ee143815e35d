import type { ReactNode } from 'react';

import { Column } from '@/components/ui/stack';
import { ALL_BOOKS_SHELF_ID } from '@/domain/shelves/shelf';
import { formatCount } from '@/domain/text/format-number';

import { BannerCard } from './banner-card';
import { NextReadCard } from './next-read-card';
import { PendingIsbnsCard } from './pending-isbns-card';
import type { ShelfView } from '../hooks/use-shelf-view';

/** The cards above the first row of books. */
export function ShelfBanners({ view }: { view: ShelfView }): ReactNode {
  const { matches, shelf, visibleBooks, selectShelf } = view;
  if (matches === null) {
    return (
      <Column gap="sm">
        <PendingIsbnsCard />
        {shelf.id === 'tbr' && <NextReadCard />}
      </Column>
    );
  }

  const otherMatchCount = matches.length - visibleBooks.length;
  // Without a visible book, the empty state reports the other matches.
  if (otherMatchCount === 0 || visibleBooks.length === 0) return null;
  return (
    <BannerCard
      icon="library"
      title={formatCount(otherMatchCount, 'more match', 'more matches')}
      description="On your other shelves"
      onPress={() => selectShelf(ALL_BOOKS_SHELF_ID)}
    />
  );
}
