import type { ReactNode } from 'react';
import { G, Rect, type RectProps } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { ChartFrame } from './chart-frame';
import { BASELINE_Y, formatChartValue, scaleHeight } from './chart-geometry';
import { ChartLabel } from './chart-label';

export const COMPARISON_OPACITY = 0.45;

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

/** A pair of bars per category: the comparison in grey, then the labelled value. */
export function ColumnChart({ summary, columns, highlightedIndex }: ColumnChartProps): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(...columns.map(getTallerValue));

  function renderColumn(column: ChartColumn, index: number, columnWidth: number): ReactNode {
    const centerX = (index + 0.5) * columnWidth;
    const barWidth = columnWidth * 0.34;
    return (
      <G key={column.category}>
        <Rect
          {...calculateBarShape(column.comparisonValue, maxValue, barWidth)}
          x={centerX - barWidth - 1}
          fill={colors.outline}
          opacity={COMPARISON_OPACITY}
        />
        {column.value !== null && (
          <>
            <Rect
              {...calculateBarShape(column.value, maxValue, barWidth)}
              x={centerX + 1}
              fill={colors.primary}
            />
            <ChartLabel
              text={formatChartValue(column.value)}
              x={centerX}
              y={BASELINE_Y - scaleHeight(getTallerValue(column), maxValue) - 7}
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

function getTallerValue({ value, comparisonValue }: ChartColumn): number {
  return Math.max(value ?? 0, comparisonValue);
}

function calculateBarShape(value: number, maxValue: number, width: number): RectProps {
  const height = Math.max(MIN_BAR_HEIGHT, scaleHeight(value, maxValue));
  return { y: BASELINE_Y - height, width, height, rx: Math.min(width / 2.5, height / 2) };
}
