import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { buildWishlistCard } from '@/domain/sharing/wishlist-card';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { WishlistCardPreview } from '../components/wishlist-card-preview';

export function WishlistCardScreen(): ReactNode {
  const navigation = useRootNavigation();
  const books = useLibrary((state) => state.books);
  const card = useMemo(() => buildWishlistCard(books), [books]);
  return (
    <Screen>
      <ScreenHeader title="Wishlist card" backKind="close" />
      {card ? (
        <WishlistCardPreview card={card} />
      ) : (
        <ScrollContent>
          <EmptyState
            pose="searching"
            title="Your wishlist is empty"
            message="Add the books you'd love to get, and they become a card to send."
          >
            <Button
              label="Add a book"
              icon="add"
              onPress={() => navigation.navigate('AddBook', { shelfId: 'wishlist' })}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
