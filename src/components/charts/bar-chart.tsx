import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const BAR_SHAPE = { height: 10, rx: 5 };

interface ChartBar {
  label: string;
  valueText: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
}

interface BarChartProps {
  /** Starts the spoken summary. */
  name: string;
  bars: readonly ChartBar[];
  color: string;
}

/** Horizontal bars, each below its label and value. */
export function BarChart({ name, bars, color }: BarChartProps): ReactNode {
  const colors = useColors();
  // react-native-svg resolves percentages once, so the Svg is remounted after a rotation.
  const { width } = useWindowDimensions();
  const summary = bars.map(({ label, valueText }) => `${label}, ${valueText}`).join('; ');
  return (
    <Column accessible role="img" aria-label={`${name}: ${summary}`} gap="md">
      {bars.map(({ label, valueText, fraction }) => (
        <Column key={label} gap="xs">
          <Row gap="md">
            <Column isFlexible>
              <Text variant="label" numberOfLines={2}>
                {label}
              </Text>
            </Column>
            <Text variant="caption" color="textMuted">
              {valueText}
            </Text>
          </Row>
          <Svg key={width} width="100%" height={BAR_SHAPE.height}>
            <Rect {...BAR_SHAPE} width="100%" fill={colors.border} />
            <Rect {...BAR_SHAPE} width={`${fraction * 100}%`} fill={color} />
          </Svg>
        </Column>
      ))}
    </Column>
  );
}
