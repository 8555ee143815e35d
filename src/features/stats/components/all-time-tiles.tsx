import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { GRADIENTS } from '@/constants/colors';
import type { LocalDate } from '@/domain/local-date';
import type { Activity } from '@/domain/reading/activity';
import { countTotalPages } from '@/domain/reading/reading-totals';
import { calculateCurrentStreak } from '@/domain/reading/streak';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { MetricTile } from './metric-tile';

interface AllTimeTilesProps {
  activity: Activity;
  today: LocalDate;
}

export function AllTimeTiles({ activity, today }: AllTimeTilesProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const currentStreak = useMemo(() => calculateCurrentStreak(activity, today), [activity, today]);
  const { allTime } = activity;
  return (
    <Column gap="md" style={isTwoPane && styles.singleRow}>
      <Row gap="md" align="stretch" isFlexible={isTwoPane}>
        <MetricTile
          label="Books"
          value={formatNumber(allTime.finishedCount)}
          icon="library"
          gradient={GRADIENTS.green}
        />
        <MetricTile
          label="Pages"
          value={formatNumber(countTotalPages(allTime))}
          icon="document-text"
          gradient={GRADIENTS.blue}
        />
      </Row>
      <Row gap="md" align="stretch" isFlexible={isTwoPane}>
        <MetricTile
          label="Minutes"
          value={formatNumber(allTime.minutes)}
          icon="time"
          gradient={GRADIENTS.purple}
        />
        <MetricTile
          label="Current streak"
          value={formatCount(currentStreak, 'day')}
          icon="flame"
          gradient={GRADIENTS.orange}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row' },
});
