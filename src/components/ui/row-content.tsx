import type { PropsWithChildren, ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Column, Row } from './stack';

interface RowContentProps extends PropsWithChildren {
  /** A tag or a labelled button. */
  accessory?: ReactNode;
}

/** Fills a Row with `children`. `accessory` is beside them or, with large text, below them. */
export function RowContent({ accessory, children }: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (accessory && isLargeText) {
    return (
      <Column gap="sm" isFlexible>
        <Column>{children}</Column>
        <Row>{accessory}</Row>
      </Column>
    );
  }
  return (
    <>
      <Column isFlexible>{children}</Column>
      {accessory}
    </>
  );
}
