import type { ReactNode } from 'react';

import { STATUS_ICONS } from '@/components/books/status-icons';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import type { Book } from '@/domain/books/book';
import { getReadThroughStatus, sortReadThroughs } from '@/domain/reading/read-through-history';
import {
  describeReadThroughOutcome,
  formatReadThroughDates,
} from '@/domain/reading/read-through-labels';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

export function ReadingHistory({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  if (book.readThroughs.length === 0) return null;

  const finishedCount = book.readThroughs.filter(({ outcome }) => outcome === 'finished').length;
  return (
    <Section
      title="Reading history"
      trailing={
        finishedCount > 1 && (
          <Tag
            label={finishedCount === 2 ? 'Read twice' : `Read ${finishedCount} times`}
            icon="refresh"
          />
        )
      }
    >
      <ListCard>
        {sortReadThroughs(book.readThroughs).map((readThrough) => {
          const status = getReadThroughStatus(readThrough);
          return (
            <TouchableRow
              key={readThrough.id}
              icon={STATUS_ICONS[status]}
              tone={status === 'dnf' ? 'neutral' : 'primary'}
              title={formatReadThroughDates(readThrough, today)}
              description={describeReadThroughOutcome(readThrough)}
              onPress={() =>
                navigation.navigate('ReadThroughEditor', {
                  bookId: book.id,
                  readThroughId: readThrough.id,
                })
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
