import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';

const TITLE_WIDTHS = ['70%', '50%', '80%'] as const;

export function SkeletonRows(): ReactNode {
  return (
    <Column gap="lg">
      {TITLE_WIDTHS.map((titleWidth) => (
        <Row key={titleWidth} gap="md">
          <Skeleton width={44} height={66} />
          <Column gap="sm" isFlexible>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
