import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import { Skeleton } from '../ui/skeleton';
import { Column, Row } from '../ui/stack';

interface BookRowSkeletonProps {
  titleWidth?: DimensionValue;
}

export function BookRowSkeleton({ titleWidth = '70%' }: BookRowSkeletonProps): ReactNode {
  return (
    <Row gap="md">
      <Skeleton width={44} height={66} />
      <Column gap="sm" isFlexible>
        <Skeleton width={titleWidth} height={18} />
        <Skeleton width="40%" height={12} />
      </Column>
    </Row>
  );
}
