import { type ReactNode, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { ChartFrame } from './chart-frame';
import { BASELINE_Y, formatChartValue, scaleHeight } from './chart-geometry';
import { ChartLabel } from './chart-label';

interface LineChartProps {
  summary: string;
  /** At least one `value` is a number. The line passes over a null one without a marker. */
  points: readonly { category: string; value: number | null }[];
}

export function LineChart({ summary, points }: LineChartProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const maxValue = Math.max(...points.map(({ value }) => value ?? 0));

  function renderPlot(columnWidth: number): ReactNode {
    const markers = points.flatMap(({ value }, index) => {
      if (value === null) return [];
      return {
        value,
        x: (index + 0.5) * columnWidth,
        y: BASELINE_Y - scaleHeight(value, maxValue),
      };
    });
    const linePath = `M${markers.map(({ x, y }) => `${x} ${y}`).join('L')}`;
    const areaPath = `${linePath}V${BASELINE_Y}H${markers[0]?.x ?? 0}Z`;
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.streak} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.streak} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={`M0 ${BASELINE_Y}H${columnWidth * points.length}`} stroke={colors.border} />
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={colors.streak} strokeWidth={2.5} />
        {markers.map(({ value, x, y }) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={5} fill={colors.streak} />
            <Circle cx={x} cy={y} r={2.5} fill={colors.surface} />
            <ChartLabel text={formatChartValue(value)} x={x} y={y - 11} columnWidth={columnWidth} />
          </G>
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      categories={points.map(({ category }) => category)}
      renderPlot={renderPlot}
    />
  );
}
