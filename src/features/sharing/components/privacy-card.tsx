import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { ListRow, TouchableRow } from '@/components/ui/list-row';

const ROW_PROPS = {
  icon: 'lock-closed',
  title: 'Only the list is shared',
  description: 'Your notes, quotes, ratings and progress stay on this phone.',
} as const;

/** `onPress` opens the list. */
export function PrivacyCard({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    <ListCard>
      {onPress ? <TouchableRow {...ROW_PROPS} onPress={onPress} /> : <ListRow {...ROW_PROPS} />}
    </ListCard>
  );
}
