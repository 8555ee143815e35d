import type { ReactNode } from 'react';
import { G, Rect, type RectProps } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { ChartFrame } from './chart-frame';
import { BASELINE_Y, formatChartValue, scaleHeight } from './chart-geometry';
import { ChartLabel } from './chart-label';

export const COMPARISON_OPACITY = 0.36;

const BAR_RADIUS = 5;

// A value of 0 still shows as a mark on the baseline.
const MIN_BAR_HEIGHT = 2;

interface ChartColumn {
  category: string;
  /** Null draws neither a bar nor a label. */
  value: number | null;
  comparisonValue: number;
}

interface ColumnChartProps {
  summary: string;
  columns: readonly ChartColumn[];
  highlightedIndex: number;
}

/** A labelled bar per category, in front of a wider grey bar for its comparison value. */
export function ColumnChart({ summary, columns, highlightedIndex }: ColumnChartProps): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(
    ...columns.flatMap(({ value, comparisonValue }) => [value ?? 0, comparisonValue]),
  );

  function renderColumn(column: ChartColumn, index: number, columnWidth: number): ReactNode {
    const centerX = (index + 0.5) * columnWidth;
    const height = scaleHeight(column.value ?? 0, maxValue);
    const comparisonHeight = scaleHeight(column.comparisonValue, maxValue);
    return (
      <G key={column.category}>
        <Rect
          {...calculateBarShape(centerX, columnWidth * 0.88, comparisonHeight)}
          fill={colors.outline}
          opacity={COMPARISON_OPACITY}
        />
        {column.value !== null && (
          <>
            <Rect
              {...calculateBarShape(centerX, columnWidth * 0.52, height)}
              fill={colors.primary}
            />
            <ChartLabel
              text={formatChartValue(column.value)}
              x={centerX}
              y={BASELINE_Y - height - 6}
              columnWidth={columnWidth}
            />
          </>
        )}
      </G>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      categories={columns.map(({ category }) => category)}
      highlightedIndex={highlightedIndex}
      renderPlot={(columnWidth) =>
        columns.map((column, index) => renderColumn(column, index, columnWidth))
      }
    />
  );
}

function calculateBarShape(centerX: number, width: number, scaledHeight: number): RectProps {
  const height = Math.max(MIN_BAR_HEIGHT, scaledHeight);
  const rx = Math.min(BAR_RADIUS, height / 2);
  return { x: centerX - width / 2, y: BASELINE_Y - height, width, height, rx };
}
