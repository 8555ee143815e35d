import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** One sentence that says what the chart shows. */
  description: string;
  missingDataText: string | null;
  legend?: ReactNode;
}

export function ChartCard({
  title,
  description,
  missingDataText,
  legend,
  children,
}: ChartCardProps): ReactNode {
  return (
    <Card>
      <Column>
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="button">
            {title}
          </Text>
          {legend}
        </Row>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {children}
      {missingDataText !== null && (
        <Row gap="sm">
          <Icon name="information-circle-outline" size={16} color="textMuted" />
          <Column isFlexible>
            <Text variant="caption" color="textMuted">
              {missingDataText}
            </Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}
