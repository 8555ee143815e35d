import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { SHELF_THEMES } from '@/constants/shelf-themes';
import { useColorScheme } from '@/providers/theme-context';

import { ORNAMENT_BOUNDS, ORNAMENTS } from './theme-artwork';
import { resolveThemeId } from '../resolve-theme-id';

const SIDES = ['left', 'right'] as const;

interface ShelfBoardProps {
  themeId: string;
}

/** The board under one row of covers. Its ornaments overflow it. */
export const ShelfBoard = memo(function ShelfBoard(props: ShelfBoardProps): ReactNode {
  const themeId = resolveThemeId(props.themeId);
  const palette = SHELF_THEMES[themeId][useColorScheme()];
  const { hasInlay, ...shapeStyle } = SHELF_THEMES[themeId].board;
  const ornament = ORNAMENTS[themeId];
  const { x, y, width, height } = ORNAMENT_BOUNDS;
  return (
    <View aria-hidden style={styles.container}>
      <LinearGradient
        colors={palette.board}
        style={[styles.board, shapeStyle, { boxShadow: palette.boardShadow }]}
      >
        {hasInlay && <View style={[styles.inlay, { backgroundColor: palette.ornament }]} />}
      </LinearGradient>
      {ornament &&
        SIDES.map((side) => (
          <View key={side} style={[styles.ornament, styles[side]]}>
            <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
              <G fill={palette.ornament} stroke={palette.ornament} strokeWidth={0}>
                {ornament}
              </G>
            </Svg>
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
  board: { justifyContent: 'center' },
  inlay: { height: 1.5 },
  ornament: { position: 'absolute', top: ORNAMENT_BOUNDS.y },
  left: { left: ORNAMENT_BOUNDS.x },
  right: { right: ORNAMENT_BOUNDS.x, transform: [{ scaleX: -1 }] },
});
