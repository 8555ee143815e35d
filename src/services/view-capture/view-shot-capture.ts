import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './view-capture';

export function createViewShotCapture(): ViewCapture {
  return {
    async capturePng(viewRef, { width, height }) {
      // captureRef takes points and returns a path on iOS; on Android, pixels and a URI.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const location = await captureRef(viewRef, {
        format: 'png',
        result: 'tmpfile',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
