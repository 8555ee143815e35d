import type { ReactNode } from 'react';

import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { BannerCard } from './banner-card';

export function PendingIsbnsCard(): ReactNode {
  const navigation = useRootNavigation();
  const pendingCount = useLibrary((state) => state.pendingIsbns.length);
  if (pendingCount === 0) return null;
  return (
    <BannerCard
      icon="barcode-outline"
      tone="accent"
      title={`${formatCount(pendingCount, 'scan')} to complete`}
      description="Saved, and waiting for details"
      onPress={() => navigation.navigate('PendingIsbns')}
    />
  );
}
