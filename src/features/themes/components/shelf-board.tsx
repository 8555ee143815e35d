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
  /** Shrinks the board's thickness and its ornaments, for a preview. */
  scale?: number;
}

/** The board under one row of covers. Its ornaments overflow it. */
export const ShelfBoard = memo(function ShelfBoard(props: ShelfBoardProps): ReactNode {
  const themeId = resolveThemeId(props.themeId);
  const palette = SHELF_THEMES[themeId][useColorScheme()];
  const { board } = SHELF_THEMES[themeId];
  const { scale = 1 } = props;
  const boardStyle = {
    height: board.height * scale,
    borderRadius: board.borderRadius,
    boxShadow: palette.boardShadow,
  };
  const ornament = ORNAMENTS[themeId];
  const { x, y, width, height } = ORNAMENT_BOUNDS;
  return (
    <View aria-hidden style={styles.container}>
      <LinearGradient colors={palette.board} style={[styles.board, boardStyle]}>
        {board.hasInlay && <View style={[styles.inlay, { backgroundColor: palette.ornament }]} />}
      </LinearGradient>
      {ornament &&
        SIDES.map((side) => (
          <View
            key={side}
            style={[
              styles.ornament,
              { top: y * scale, [side]: x * scale },
              side === 'right' && styles.mirrored,
            ]}
          >
            <Svg
              width={width * scale}
              height={height * scale}
              viewBox={`${x} ${y} ${width} ${height}`}
            >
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
  ornament: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
