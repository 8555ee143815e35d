import { type ReactNode, useMemo, useState } from 'react';

import { STATUS_ICONS } from '@/components/books/status-icons';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { OptionRow } from '@/components/ui/option-row';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { toggleSharedShelf } from '@/domain/sharing/shelf-selection';
import { countShareableBooksByShelfId } from '@/domain/sharing/snapshot';
import { listSegments } from '@/domain/shelves/segments';
import { ALL_BOOKS_SHELF_ID } from '@/domain/shelves/shelf';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { ALL_BOOKS_LABEL } from '../sharing-text';

const SYSTEM_SHELF_ICONS: Partial<Record<string, IconName>> = {
  ...STATUS_ICONS,
  [ALL_BOOKS_SHELF_ID]: 'sparkles',
};

export function NewShareScreen(): ReactNode {
  const navigation = useRootNavigation();
  const books = useLibrary((state) => state.books);
  const shelves = useLibrary((state) => state.shelves);
  const countsByShelfId = useMemo(() => countShareableBooksByShelfId(books), [books]);
  const singleShelves = listSegments(shelves, countsByShelfId).filter(
    ({ id }) => id !== ALL_BOOKS_SHELF_ID,
  );
  const [shelfIds, setShelfIds] = useState([ALL_BOOKS_SHELF_ID]);

  function renderOption(shelfId: string, title: string): ReactNode {
    return (
      <OptionRow
        key={shelfId}
        role="checkbox"
        icon={SYSTEM_SHELF_ICONS[shelfId] ?? 'albums'}
        tone={shelfId === 'wishlist' ? 'accent' : 'primary'}
        title={title}
        description={formatCount(countsByShelfId[shelfId] ?? 0, 'book')}
        isSelected={shelfIds.includes(shelfId)}
        onPress={() => setShelfIds(toggleSharedShelf(shelfIds, shelfId))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Choose shelves" />
      <ScrollContent>
        <Text color="textMuted">
          People see each book as owned or wished for, never which shelf it is on. Borrowed books
          are left out.
        </Text>
        <ListCard>{renderOption(ALL_BOOKS_SHELF_ID, ALL_BOOKS_LABEL)}</ListCard>
        <Section title="Or only these shelves">
          <ListCard>{singleShelves.map(({ id, name }) => renderOption(id, name))}</ListCard>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Preview the list"
          icon="eye-outline"
          isDisabled={shelfIds.length === 0}
          onPress={() => navigation.navigate('SharePreview', { shelfIds, isShared: false })}
        />
      </ScreenFooter>
    </Screen>
  );
}
