import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { ImageSize } from '@/services/image-size';
import type { ViewCapture } from '@/services/view-capture/view-capture';

export class FakeViewCapture implements ViewCapture {
  readonly captures: (ImageSize & { uri: string })[] = [];

  async capturePng(viewRef: RefObject<View | null>, size: ImageSize) {
    if (viewRef.current === null) throw new Error('viewRef is not a mounted view');
    const uri = `file:///cache/capture-${this.captures.length + 1}.png`;
    this.captures.push({ uri, ...size });
    return uri;
  }
}
