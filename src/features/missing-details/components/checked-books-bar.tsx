import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatCount, formatNumber } from '@/domain/text/format-number';

import type { LookupRun } from '../hooks/use-details-lookup';

export function CheckedBooksBar({ run: { books, checkedCount } }: { run: LookupRun }): ReactNode {
  return (
    <Column gap="sm">
      <ProgressBar label="Books checked" fraction={checkedCount / books.length} />
      <Text variant="bodyStrong" color="primary" align="center">
        {`${formatNumber(checkedCount)} of ${formatCount(books.length, 'book')} checked`}
      </Text>
    </Column>
  );
}
