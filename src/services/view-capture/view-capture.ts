import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { ImageSize } from '../image-size';

export interface ViewCapture {
  /**
   * Renders a mounted view to a temporary PNG of exactly `size`, and returns its URI.
   * The view needs `collapsable={false}` and the aspect ratio of `size`; to preview it smaller,
   * scale its parent. Android resamples the view's own pixels, so for a sharp result lay it out
   * at least `size.width / PixelRatio.get()` points wide.
   */
  capturePng(viewRef: RefObject<View | null>, size: ImageSize): Promise<string>;
}
