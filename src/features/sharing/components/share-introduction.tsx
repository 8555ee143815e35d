import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { PrivacyCard } from './privacy-card';
import { WishlistCardButton } from './wishlist-card-button';

export function ShareIntroduction(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <>
      <EmptyState
        pose="celebrating"
        title="Never get a book twice"
        message="Friends scan a book in the shop and see whether you own it or wish for it."
      >
        <Button
          label="Choose shelves"
          icon="albums-outline"
          onPress={() => navigation.navigate('NewShare')}
        />
        <WishlistCardButton />
      </EmptyState>
      <PrivacyCard />
    </>
  );
}
