import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPARISON_OPACITY } from '@/components/charts/column-chart';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type PeriodKey, shiftPeriod } from '@/domain/period';

export function YearLegend({ yearKey }: { yearKey: PeriodKey }): ReactNode {
  return (
    <Row aria-hidden gap="sm">
      <Row gap="xs">
        <Icon name="ellipse" size={10} color="outline" style={styles.comparisonMarker} />
        <Text variant="caption" color="textMuted">
          {shiftPeriod(yearKey, -1)}
        </Text>
      </Row>
      <Row gap="xs">
        <Icon name="ellipse" size={10} color="primary" />
        <Text variant="caption" color="textMuted">
          {yearKey}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  comparisonMarker: { opacity: COMPARISON_OPACITY },
});
