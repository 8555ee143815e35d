import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function WishlistCardButton(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Button
      label="Make a wishlist card"
      icon="image-outline"
      variant="tonal"
      onPress={() => navigation.navigate('WishlistCard')}
    />
  );
}
