import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { getDestination } from '@/domain/book-entry/book-fields';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { addDraftUnlessDuplicate } from '@/store/actions/book-entry-actions';
import { attemptWrite } from '@/store/attempt-write';
import type { ScreenProps } from '@/types/navigation';

import { SpineMatchFooter } from '../components/shelf-photo/spine-match-footer';
import { SpineMatchHeader } from '../components/shelf-photo/spine-match-header';
import { SpineMatchList } from '../components/shelf-photo/spine-match-list';
import { useAnnounceAdditions } from '../hooks/use-announce-additions';
import { useSpineMatches } from '../hooks/use-spine-matches';

export function SpineMatchesScreen({ route }: ScreenProps<'SpineMatches'>): ReactNode {
  const { titles, shelfId } = route.params;
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const announceAdditions = useAnnounceAdditions();
  const [status, setStatus] = useState(getDestination(shelfId).status);
  const { matches, setChoice, retryFailedSearches } = useSpineMatches(titles);
  const selectedBooks = matches.flatMap((match) =>
    match.kind === 'found' && match.isSelected ? match.book : [],
  );
  const unmatchedTitles = matches.filter(({ kind }) => kind !== 'found').map(({ title }) => title);

  function addSelectedBooks(): void {
    const destination = { ...getDestination(shelfId), status };
    const additions = selectedBooks
      .map((book) => addDraftUnlessDuplicate(store, { ...book, source: 'photo' }, destination))
      .filter((outcome) => outcome.kind === 'added');
    showSuccessToast(`${formatCount(additions.length, 'book')} added`);
    if (unmatchedTitles.length === 0) navigation.popToTop();
    else navigation.setParams({ titles: unmatchedTitles });
    announceAdditions(additions);
  }

  function openManualEntry(title: string): void {
    const otherTitles = titles.filter((otherTitle) => otherTitle !== title);
    navigation.navigate('CompleteSpineTitle', {
      title,
      otherTitles,
      status,
      shelfId,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Confirm matches" />
      {matches.length === 0 ? (
        <ScrollContent>
          <EmptyState
            pose="celebrating"
            title="That's the whole shelf"
            message="There are no titles left to complete."
          />
        </ScrollContent>
      ) : (
        <SpineMatchList
          header={
            <SpineMatchHeader
              matches={matches}
              status={status}
              onStatusChange={setStatus}
              onRetry={retryFailedSearches}
            />
          }
          matches={matches}
          onChoose={setChoice}
          onEnterManually={openManualEntry}
        />
      )}
      <SpineMatchFooter
        selectedCount={selectedBooks.length}
        unmatchedCount={unmatchedTitles.length}
        isSearching={matches.some(({ kind }) => kind === 'loading')}
        onAdd={() => attemptWrite(addSelectedBooks)}
      />
    </Screen>
  );
}
