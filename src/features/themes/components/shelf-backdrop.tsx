import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Defs, G, Pattern, Rect } from 'react-native-svg';

import { SHELF_THEMES } from '@/constants/shelf-themes';
import { useColorScheme } from '@/providers/theme-context';

import { PATTERN_TILES } from './theme-artwork';
import { resolveThemeId } from '../resolve-theme-id';

interface ShelfBackdropProps {
  themeId: string;
}

/** The gradient and pattern behind a shelf. It fills its parent. */
export const ShelfBackdrop = memo(function ShelfBackdrop(props: ShelfBackdropProps): ReactNode {
  const themeId = resolveThemeId(props.themeId);
  const palette = SHELF_THEMES[themeId][useColorScheme()];
  const tile = PATTERN_TILES[themeId];
  const patternId = useId();
  // react-native-svg resolves percentages once, so the Svg is remounted after a rotation.
  const { width } = useWindowDimensions();
  return (
    <LinearGradient aria-hidden colors={palette.backdrop} style={StyleSheet.absoluteFill}>
      {tile && (
        <Svg key={width} width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              patternUnits="userSpaceOnUse"
              width={tile.width}
              height={tile.height}
            >
              <G fill={palette.pattern} stroke={palette.pattern} strokeWidth={0}>
                {tile.shapes}
              </G>
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </LinearGradient>
  );
});
