import type { ReactNode } from 'react';

import { BUTTON_HEIGHT } from '@/constants/layout';

import { BookRowSkeleton } from './book-row-skeleton';
import { Card } from '../ui/card';
import { Skeleton } from '../ui/skeleton';
import { Column } from '../ui/stack';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

export function SnapshotSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading the shelf" gap="sm">
      <Skeleton width="100%" height={BUTTON_HEIGHT} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth}>
          <BookRowSkeleton titleWidth={titleWidth} />
        </Card>
      ))}
    </Column>
  );
}
