import { type ReactNode, useMemo } from 'react';

import { FoxHeading, type FoxHeadingProps } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Book } from '@/domain/books/book';
import {
  countMissingDetails,
  DETAIL_FIELDS,
  type DetailField,
  needsLookup,
} from '@/domain/missing-details/missing-details';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { DETAIL_LABELS } from '../detail-labels';

const READY_HEADING: FoxHeadingProps = {
  pose: 'searching',
  title: 'Mind the gaps',
  message: 'I only fill in blanks. What you entered stays as it is.',
};

const OFFLINE_HEADING: FoxHeadingProps = {
  pose: 'sleeping',
  title: "You're offline",
  message: 'Connect to look your books up in the catalogue.',
};

export function LookupStart({ onStart }: { onStart: (books: readonly Book[]) => void }): ReactNode {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const books = useLibrary((state) => state.books);
  const { bookCount, countByField } = useMemo(() => countMissingDetails(books), [books]);
  const lookupBooks = useMemo(() => books.filter(needsLookup), [books]);
  const excludedCount = bookCount - lookupBooks.length;

  if (lookupBooks.length === 0) {
    return (
      <ScrollContent>
        <EmptyState {...describeEmptyState(excludedCount)}>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent>
        <FoxHeading {...(isOnline ? READY_HEADING : OFFLINE_HEADING)} />
        <Notice
          icon="shield-checkmark"
          tone="primary"
          title="What will be sent"
          message="These books' ISBNs go to the Foxleaf catalogue, without your account. So do the title and author when an ISBN is missing or isn't found."
        />
        <Section title="What's missing">
          <ListCard>
            {DETAIL_FIELDS.map((field) => (
              <MissingCountRow key={field} field={field} count={countByField[field]} />
            ))}
          </ListCard>
          {excludedCount > 0 && (
            <Text variant="caption" color="textMuted">
              {describeExcludedBooks(excludedCount)}
            </Text>
          )}
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={`Look up ${formatCount(lookupBooks.length, 'book')}`}
          icon="search"
          isDisabled={!isOnline}
          onPress={() => onStart(lookupBooks)}
        />
      </ScreenFooter>
    </>
  );
}

function MissingCountRow({ field, count }: { field: DetailField; count: number }): ReactNode {
  const { noun, purpose, icon } = DETAIL_LABELS[field];
  const title = count === 0 ? `No ${noun} is missing` : `${formatNumber(count)} without a ${noun}`;
  return <ListRow icon={count === 0 ? 'checkmark' : icon} title={title} description={purpose} />;
}

function describeEmptyState(excludedCount: number): FoxHeadingProps {
  if (excludedCount > 0) {
    return {
      pose: 'reading',
      title: 'Nothing to look up',
      message: describeExcludedBooks(excludedCount),
    };
  }
  return {
    pose: 'celebrating',
    title: 'Nothing is missing',
    message: 'When a book lacks a genre, page count or cover, you can look it up here.',
  };
}

function describeExcludedBooks(excludedCount: number): string {
  return `${formatCount(excludedCount, 'book is', 'books are')} left out. Kindle titles and books without an author can be personal documents, so they stay on this phone.`;
}
