import type { ReactNode } from 'react';

import { Chevron } from '@/components/ui/chevron';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { formatCount } from '@/domain/text/format-number';
import { ProTag, useProGate } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

/** Links to the ways of adding several books at once. */
export function BulkAddOptions({ shelfId }: { shelfId: string | undefined }): ReactNode {
  const navigation = useRootNavigation();
  const { canCreatePro, requirePro } = useProGate();
  const pendingCount = useLibrary((state) => state.pendingIsbns.length);
  return (
    <ListCard>
      <TouchableRow
        icon="barcode"
        title="Scan several books"
        description="One after another, no taps"
        onPress={() => navigation.navigate('BatchScan', { shelfId })}
      />
      {pendingCount > 0 && (
        <TouchableRow
          icon="time"
          tone="accent"
          title="Saved scans"
          description={`${formatCount(pendingCount, 'scan')} to complete`}
          onPress={() => navigation.navigate('PendingIsbns')}
        />
      )}
      <TouchableRow
        icon="albums"
        title="Photograph a shelf"
        description="Add books by their spines"
        trailing={canCreatePro ? <Chevron /> : <ProTag />}
        onPress={() =>
          requirePro('shelfPhoto', () => navigation.navigate('ShelfPhoto', { shelfId }))
        }
      />
    </ListCard>
  );
}
