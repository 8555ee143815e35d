import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import type { RowIssue } from '@/domain/import/parsed-row';

export function IssueCard({ issue, tone }: { issue: RowIssue; tone: Tone }): ReactNode {
  const { rowNumber, title, column, cause } = issue;
  return (
    <Card accessible>
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <Text variant="bookTitle" color={title ? 'text' : 'textMuted'} numberOfLines={2}>
              {title || 'Untitled'}
            </Text>
          </Column>
          <Tag label={`Row ${rowNumber}`} tone={tone} />
        </Row>
        <Text variant="caption" color="textMuted">
          {column === undefined ? cause : `${column}: ${cause}`}
        </Text>
      </Column>
    </Card>
  );
}
