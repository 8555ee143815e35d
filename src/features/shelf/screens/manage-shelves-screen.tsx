import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { listCustomShelves } from '@/domain/shelves/segments';
import { useLibrary } from '@/providers/library-provider';

import { CustomShelfList } from '../components/custom-shelf-list';
import { ShelfNameSheet } from '../components/shelf-name-sheet';

export function ManageShelvesScreen(): ReactNode {
  const shelves = listCustomShelves(useLibrary((state) => state.shelves));
  const [isAddingShelf, setIsAddingShelf] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Your shelves" />
      {shelves.length > 0 ? (
        <CustomShelfList shelves={shelves} />
      ) : (
        <ScrollContent>
          <EmptyState
            pose="reading"
            title="Make a shelf of your own"
            message="Favourites, book club, holiday reads. A book can sit on as many as you like."
          />
        </ScrollContent>
      )}
      <ScreenFooter>
        <Button label="New shelf" icon="add" onPress={() => setIsAddingShelf(true)} />
      </ScreenFooter>
      {isAddingShelf && <ShelfNameSheet onClose={() => setIsAddingShelf(false)} />}
    </Screen>
  );
}
