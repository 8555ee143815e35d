import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { RequestErrorNotice } from './request-error-notice';
import { ShelfLinkRow } from './shelf-link-row';
import { useAccountShares } from '../hooks/use-account-shares';

export function ShelfLinksSection(): ReactNode {
  const navigation = useRootNavigation();
  const shares = useAccountShares();
  return (
    <Section title="Shelf links">
      {shares.isPending && <Skeleton width="100%" height={78} />}
      {shares.isError && (
        <RequestErrorNotice error={shares.error} onRetry={() => void shares.refetch()} />
      )}
      {shares.isSuccess && (
        <ListCard>
          {shares.data.map((share) => (
            <ShelfLinkRow key={share.code} share={share} />
          ))}
          {shares.data.length === 0 && (
            <TouchableRow
              icon="share-social"
              title="No shelf is shared"
              description="Make a link for gift givers"
              onPress={() => navigation.navigate('ShareShelf')}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
