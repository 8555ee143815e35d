import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { needsLookup } from '@/domain/missing-details/missing-details';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { selectBook } from '@/store/library-state';

/** Links to the screen while one of `bookIds` needs a look-up. */
export function MissingDetailsOffer({ bookIds }: { bookIds: readonly string[] }): ReactNode {
  const navigation = useRootNavigation();
  const library = useFocusedLibrary();
  const isLookupNeeded = bookIds.some((bookId) => {
    const book = selectBook(library, bookId);
    return book !== undefined && needsLookup(book);
  });
  if (!isLookupNeeded) return null;
  return (
    <ListCard>
      <TouchableRow
        icon="sparkles"
        title="Fill in details"
        description="Some of these books lack a genre, page count or cover"
        onPress={() => navigation.navigate('MissingDetails')}
      />
    </ListCard>
  );
}
