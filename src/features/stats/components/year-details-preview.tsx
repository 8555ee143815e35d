import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type Colors, GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/providers/theme-context';

const SKETCH_WIDTH = 120;
const SKETCH_HEIGHT = 56;
const LINE_PATH = 'M4 42 26 30 48 35 71 18 93 22 115 6';

const CHART_PLACEHOLDERS = [
  { title: 'Month by month', renderPlaceholder: renderColumnPlaceholder },
  { title: 'Reading pace', renderPlaceholder: renderLinePlaceholder },
  { title: 'Genres, authors', renderPlaceholder: renderBarPlaceholder },
  { title: 'Series progress', renderPlaceholder: renderSeriesPlaceholder },
];

/** Miniatures of the Pro charts. They have no values, so they are not mistaken for real data. */
export function YearDetailsPreview(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {CHART_PLACEHOLDERS.map(({ title, renderPlaceholder }) => (
        <Column key={title} gap="sm" style={styles.tile}>
          <Svg width="100%" height={SKETCH_HEIGHT} viewBox={`0 0 ${SKETCH_WIDTH} ${SKETCH_HEIGHT}`}>
            {renderPlaceholder(colors)}
          </Svg>
          <Text variant="footnote" color="textMuted" align="center">
            {title}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function renderColumnPlaceholder(colors: Colors): ReactNode {
  return [20, 28, 32, 24, 22, 42, 38, 56, 30, 46].map((height, index) => (
    <Rect
      key={index}
      x={index * 10 + Math.floor(index / 2) * 5}
      y={SKETCH_HEIGHT - height}
      width={8.5}
      height={height}
      rx={3}
      fill={index % 2 === 0 ? colors.border : colors.primary}
    />
  ));
}

function renderLinePlaceholder(colors: Colors): ReactNode {
  return (
    <>
      <Path d={`${LINE_PATH}V${SKETCH_HEIGHT}H4Z`} fill={colors.streak} opacity={0.16} />
      <Path
        d={LINE_PATH}
        fill="none"
        stroke={colors.streak}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={115} cy={6} r={4.5} fill={colors.streak} />
    </>
  );
}

function renderBarPlaceholder(colors: Colors): ReactNode {
  return [112, 84, 58, 32].map((width, index) => (
    <G key={width} transform={`translate(0 ${index * 15 + 1})`}>
      <Rect width={SKETCH_WIDTH} height={9} rx={4.5} fill={colors.border} />
      <Rect width={width} height={9} rx={4.5} fill={GRADIENTS.purple[0]} />
    </G>
  ));
}

function renderSeriesPlaceholder(colors: Colors): ReactNode {
  return [48, 54, 45, 52, 47, 53].map((height, index) => (
    <G key={index} transform={`translate(${index * 20 + 1} ${SKETCH_HEIGHT - height})`}>
      <Rect
        width={17}
        height={height}
        rx={3}
        fill={index < 4 ? GRADIENTS.blue[0] : colors.border}
      />
      <Path d="M4 9h9M4 14h9" stroke={colors.background} strokeWidth={2} strokeLinecap="round" />
    </G>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: SKETCH_WIDTH,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.background,
  },
}));
