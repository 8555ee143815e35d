import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { formatPeriod, shiftPeriod } from '@/domain/period';
import type { MonthStatistics } from '@/domain/stats/year-statistics';
import { createThemedStyles } from '@/providers/theme-context';

import { formatDifference } from '../chart-text';
import type { MonthlyMetric } from '../monthly-metrics';

interface MonthComparisonProps {
  month: MonthStatistics;
  metric: MonthlyMetric;
}

/** The differences from the previous month and from the same month a year earlier. */
export function MonthComparison({ month, metric }: MonthComparisonProps): ReactNode {
  const styles = useStyles();
  const comparisons = [
    { monthKey: shiftPeriod(month.monthKey, -1), totals: month.previousMonthTotals },
    { monthKey: shiftPeriod(month.monthKey, -1, 'year'), totals: month.previousYearTotals },
  ];
  return (
    <Row gap="sm" align="stretch">
      {comparisons.map(({ monthKey, totals }) => {
        const difference = metric.getValue(month.totals) - metric.getValue(totals);
        return (
          <Column
            key={monthKey}
            accessible
            role="group"
            aria-label={`Compared with ${formatPeriod(monthKey)}: ${formatDifference(difference)}`}
            isFlexible
            style={styles.tile}
          >
            <Text variant="button" color={difference < 0 ? 'accent' : 'primary'} align="center">
              {formatDifference(difference)}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              vs {formatPeriod(monthKey, 'MMM yyyy')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: SPACING.sm, borderRadius: RADII.chip, backgroundColor: colors.background },
}));
