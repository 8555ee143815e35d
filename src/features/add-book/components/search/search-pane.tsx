import type { ReactNode } from 'react';

import { contentStyles } from '@/components/ui/content-styles';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { type BookDraft, createDraftFromQuery } from '@/domain/book-entry/book-fields';

import { SearchContent } from './search-content';
import { useBookSearch } from '../../hooks/use-book-search';
import { BulkAddOptions } from '../bulk-add-options';

interface SearchPaneProps {
  shelfId: string | undefined;
  query: string;
  onQueryChange: (query: string) => void;
  onDraft: (draft: BookDraft) => void;
}

export function SearchPane({ shelfId, query, onQueryChange, onDraft }: SearchPaneProps): ReactNode {
  const search = useBookSearch(query);
  return (
    <Column gap="md" isFlexible>
      <Column style={contentStyles.column}>
        <SearchField
          label="Search the catalogue"
          placeholder="Title, author or ISBN"
          value={query}
          onChange={onQueryChange}
          autoFocus={query === ''}
        />
      </Column>
      <ScrollContent>
        {/* Without this column a message would be centred, and behind the keyboard. */}
        <Column gap="lg">
          {search.kind === 'idle' ? (
            <>
              <EmptyState
                pose="searching"
                title="What shall we look for?"
                message="Results appear as you type."
                isCompact
              />
              <BulkAddOptions shelfId={shelfId} />
            </>
          ) : (
            <SearchContent
              search={search}
              onSelect={(book) => onDraft({ ...book, source: 'search' })}
              onEnterManually={() => onDraft(createDraftFromQuery(query))}
            />
          )}
        </Column>
      </ScrollContent>
    </Column>
  );
}
