import type { ReactNode } from 'react';

import type { FoxHeadingProps } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { MetricRow } from '@/components/ui/metric-row';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import {
  countFilledDetails,
  DETAIL_FIELDS,
  type DetailCounts,
} from '@/domain/missing-details/missing-details';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { describeApiError, type ErrorDescription } from '@/lib/api/describe-api-error';
import { StorageWriteError } from '@/services/storage/key-value-storage';
import { selectBook } from '@/store/library-state';

import { CheckedBooksBar } from './checked-books-bar';
import { DETAIL_LABELS } from '../detail-labels';
import type { LookupRun } from '../hooks/use-details-lookup';

interface LookupSummaryProps {
  run: LookupRun;
  onContinue: () => void;
}

/** The result of a completed, stopped or failed run. */
export function LookupSummary({ run, onContinue }: LookupSummaryProps): ReactNode {
  const navigation = useRootNavigation();
  const library = useFocusedLibrary();
  const filledCounts = countFilledDetails(run.books, (bookId) => selectBook(library, bookId));
  const heading: FoxHeadingProps = run.isCompleted
    ? describeCompletion(filledCounts.bookCount, run.books.length)
    : { pose: 'sleeping', ...describeInterruption(run.error) };
  useAnnouncement(heading.title);

  return (
    <>
      <ScrollContent>
        <EmptyState {...heading}>
          <Column gap="gutter">
            {!run.isCompleted && <CheckedBooksBar run={run} />}
            {filledCounts.bookCount > 0 && (
              <FilledCountsCard
                title={run.isCompleted ? 'Added' : 'Saved so far'}
                counts={filledCounts}
              />
            )}
          </Column>
        </EmptyState>
      </ScrollContent>
      <ScreenFooter>
        {run.isCompleted ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Continue" onPress={onContinue} />
        )}
      </ScreenFooter>
    </>
  );
}

function FilledCountsCard({ title, counts }: { title: string; counts: DetailCounts }): ReactNode {
  const metrics = DETAIL_FIELDS.map((field) => {
    const count = counts.countByField[field];
    const { noun } = DETAIL_LABELS[field];
    return { value: formatNumber(count), label: count === 1 ? noun : `${noun}s` };
  });
  return (
    <Card>
      <Text variant="overline" color="textMuted" align="center">
        {title}
      </Text>
      <MetricRow metrics={metrics} />
    </Card>
  );
}

function describeCompletion(filledCount: number, totalCount: number): FoxHeadingProps {
  const totalText = formatCount(totalCount, 'book');
  if (filledCount === 0) {
    return {
      pose: 'searching',
      title: 'Nothing new',
      message: `I checked ${totalText}, and the catalogue had nothing to add. You can edit a book to enter its details yourself.`,
    };
  }
  return {
    pose: 'celebrating',
    title: 'Details filled in',
    message: `I found something new for ${formatNumber(filledCount)} of ${totalText}.`,
  };
}

/** `error` is null when the reader stopped the run. */
function describeInterruption(error: Error | null): ErrorDescription {
  if (error === null) return { title: 'Stopped', message: 'Continue to pick up where I left off.' };
  if (error instanceof StorageWriteError) {
    return { title: "Some details didn't save", message: LOW_SPACE_ADVICE };
  }
  if (hasApiErrorCode(error, 'rate_limited')) {
    return {
      title: 'Time for a short break',
      message: 'The catalogue takes only so many searches at once. Continue in five minutes.',
    };
  }
  return describeApiError(error);
}
