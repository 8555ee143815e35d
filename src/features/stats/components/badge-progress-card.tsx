import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BADGE_RULES, type BadgeCode, type BadgeMetric } from '@/constants/badges';
import { formatBadgeAmount } from '@/domain/badges/badge-labels';
import { measureCurrentProgress } from '@/domain/badges/badge-progress';
import type { LocalDate } from '@/domain/local-date';
import { formatNumber } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

const HINTS: Record<BadgeMetric, string> = {
  books: 'Re-reads, audiobooks and imported books all count.',
  pages: 'Pages you log count, and so do the books you finish.',
  streakDays: 'One page or one minute a day keeps a streak going.',
};

interface BadgeProgressCardProps {
  code: BadgeCode;
  today: LocalDate;
}

export function BadgeProgressCard({ code, today }: BadgeProgressCardProps): ReactNode {
  const progress = useLibrary((state) => measureCurrentProgress(code, state.activity, today));
  const { name, metric, target } = BADGE_RULES[code];
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="bodyStrong">
          {formatNumber(progress)} of {formatBadgeAmount(code, target)}
        </Text>
        <Text variant="label" color="primary">
          {formatNumber(target - progress)} to go
        </Text>
      </Row>
      <ProgressBar label={`Progress towards ${name}`} fraction={progress / target} />
      <Text variant="caption" color="textMuted">
        {HINTS[metric]}
      </Text>
    </Card>
  );
}
