import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { formatCount } from '@/domain/text/format-number';
import { useAccountShares } from '@/features/account';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

/** Its request also removes a local link that another phone has revoked. */
export function OtherPhoneLinksCard(): ReactNode {
  const navigation = useRootNavigation();
  const shareLinks = useLibrary((state) => state.shareLinks);
  const { data: shares = [] } = useAccountShares();
  const otherShares = shares.filter(({ code }) => !shareLinks.some((link) => link.code === code));
  if (otherShares.length === 0) return null;

  return (
    <ListCard>
      <TouchableRow
        icon="phone-portrait-outline"
        tone="accent"
        title={`${formatCount(otherShares.length, 'link')} from another phone`}
        description="Still open, but not updated from here"
        onPress={() => navigation.navigate('Account')}
      />
    </ListCard>
  );
}
