import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/providers/theme-context';

const MAX_FONT_SIZE = 12;
// Four characters of this size fit in a column.
const FONT_SIZE_PER_COLUMN_WIDTH = 0.4;

interface ChartLabelProps {
  text: string;
  /** The horizontal centre. */
  x: number;
  /** The baseline. */
  y: number;
  columnWidth: number;
  isMuted?: boolean;
}

export function ChartLabel({ text, x, y, columnWidth, isMuted }: ChartLabelProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={isMuted ? FONT_FAMILIES.medium : FONT_FAMILIES.bold}
      fontSize={Math.min(MAX_FONT_SIZE, columnWidth * FONT_SIZE_PER_COLUMN_WIDTH)}
      fill={isMuted ? colors.textMuted : colors.text}
    >
      {text}
    </Text>
  );
}
