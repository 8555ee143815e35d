import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/providers/theme-context';

import { BASELINE_Y, CHART_HEIGHT } from './chart-geometry';
import { ChartLabel } from './chart-label';

const INITIAL_WIDTH = 300;
const UNDERLINE_HEIGHT = 3;

interface ChartFrameProps {
  /** Spoken by screen readers in place of the drawing. */
  summary: string;
  categories: readonly string[];
  highlightedIndex?: number;
  renderPlot: (columnWidth: number) => ReactNode;
}

/** Divides the available width into one labelled column per category. */
export function ChartFrame({
  summary,
  categories,
  highlightedIndex,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const columnWidth = width / categories.length;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={styles.frame}>
      <Svg aria-hidden width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        {highlightedIndex !== undefined && (
          <Rect
            x={(highlightedIndex + 0.15) * columnWidth}
            y={CHART_HEIGHT - UNDERLINE_HEIGHT}
            width={columnWidth * 0.7}
            height={UNDERLINE_HEIGHT}
            rx={UNDERLINE_HEIGHT / 2}
            fill={colors.streak}
          />
        )}
        {renderPlot(columnWidth)}
        {categories.map((category, index) => (
          <ChartLabel
            key={category}
            text={category}
            x={(index + 0.5) * columnWidth}
            y={BASELINE_Y + 16}
            columnWidth={columnWidth}
            isMuted={index !== highlightedIndex}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});
