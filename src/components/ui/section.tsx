import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from './stack';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row gap="sm">
        <Column isFlexible>
          <Text role="heading" variant="overline" color="textMuted">
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
