import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { GoalProgress } from '@/domain/goals/goal-progress';
import { formatPercent } from '@/domain/text/format-number';

interface GoalSummaryProps {
  progress: GoalProgress;
  title: string;
  description: string;
  trailing?: ReactNode;
}

export function GoalSummary({
  progress,
  title,
  description,
  trailing,
}: GoalSummaryProps): ReactNode {
  return (
    <Row gap="md">
      <ProgressRing fraction={progress.fraction} size={58} strokeWidth={7}>
        {progress.isReached ? (
          <Icon name="trophy" size={22} color="star" />
        ) : (
          <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatPercent(progress.fraction)}
          </Text>
        )}
      </ProgressRing>
      <Column isFlexible>
        <Text variant="button">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
