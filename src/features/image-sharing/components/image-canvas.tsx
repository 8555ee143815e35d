import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

import { CANVAS_WIDTH } from '../canvas-size';

const MIN_PREVIEW_HEIGHT = 260;

interface ImageCanvasProps extends PropsWithChildren {
  /** The `canvasRef` of `useImageSharing`. */
  ref?: Ref<View>;
  /** In points, for a width of CANVAS_WIDTH. */
  height: number;
  /** Describes the image to screen readers. */
  label: string;
  /** Sizes the preview area, which by default takes the free height of its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Lays `children` out at CANVAS_WIDTH by `height`, and previews them scaled to fit. */
export function ImageCanvas({ ref, height, label, style, children }: ImageCanvasProps): ReactNode {
  const [area, setArea] = useState({ width: MIN_PREVIEW_HEIGHT, height: MIN_PREVIEW_HEIGHT });
  const scale = Math.min(area.width / CANVAS_WIDTH, area.height / height);
  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={[styles.area, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.preview, { width: CANVAS_WIDTH * scale, height: height * scale }]}
      >
        <View style={[styles.scaledContent, { transform: [{ scale }] }]}>
          <View ref={ref} collapsable={false} style={[styles.canvas, { height }]}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that the preview's size never changes the area from which it is calculated.
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  scaledContent: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  canvas: { width: CANVAS_WIDTH, overflow: 'hidden' },
});
