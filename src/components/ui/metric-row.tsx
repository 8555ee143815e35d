import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';

export interface Metric {
  /** Null omits the metric. */
  value: string | null;
  label: string;
}

/** A few figures side by side, each above its label. They wrap with large text. */
export function MetricRow({ metrics }: { metrics: readonly Metric[] }): ReactNode {
  const knownMetrics = metrics.filter(({ value }) => value !== null);
  if (knownMetrics.length === 0) return null;
  return (
    <Row gap="sm" align="flex-start" isWrapping>
      {knownMetrics.map(({ value, label }) => (
        <Column key={label} accessible align="center" style={styles.metric}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, minWidth: '30%' },
});
