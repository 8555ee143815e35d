import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';

export function BookRowSkeleton(): ReactNode {
  return (
    <Row gap="md">
      <Skeleton width={44} height={66} />
      <Column gap="sm" isFlexible>
        <Skeleton width="72%" height={18} />
        <Skeleton width="44%" height={13} />
      </Column>
    </Row>
  );
}
