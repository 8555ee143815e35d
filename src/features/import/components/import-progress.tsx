import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { formatPercent } from '@/domain/text/format-number';

export function ImportProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        pose="reading"
        title="Shelving your books"
        message="If this is interrupted, import the file again. No book is added twice."
      >
        <ProgressBar label="Import progress" fraction={fraction} />
        <Text variant="heading" color="primary" align="center">
          {formatPercent(fraction)}
        </Text>
      </EmptyState>
    </ScrollContent>
  );
}
