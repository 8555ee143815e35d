import type { ReactNode } from 'react';

import { TouchableRow } from '@/components/ui/list-row';
import type { SavedShelf } from '@/domain/sharing/saved-shelf';
import { formatShareCode } from '@/domain/sharing/share-code';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useAgeText } from '../hooks/use-age-text';

export function SavedShelfRow({ shelf }: { shelf: SavedShelf }): ReactNode {
  const navigation = useRootNavigation();
  const ageText = useAgeText(shelf.checkedAt);
  return (
    <TouchableRow
      icon={shelf.isRevoked ? 'moon' : 'gift'}
      tone={shelf.isRevoked ? 'neutral' : 'accent'}
      title={shelf.name || `Shelf ${formatShareCode(shelf.code)}`}
      description={
        shelf.isRevoked
          ? 'No longer shared'
          : `${formatCount(shelf.bookCount, 'book')} · checked ${ageText}`
      }
      onPress={() => navigation.navigate('SharedShelf', { code: shelf.code })}
    />
  );
}
