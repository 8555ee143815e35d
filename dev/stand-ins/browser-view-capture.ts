import type { ViewCapture } from '@/services/view-capture/view-capture';
import html2canvas from 'html2canvas';

/**
 * On the web, react-native-view-shot enlarges a screen-resolution capture, which blurs text.
 * Unlike a phone, html2canvas draws no ellipsis, stretches images to their box, and can clip
 * descenders under numberOfLines.
 */
export function createBrowserViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef, size) {
      const element: unknown = viewRef.current;
      if (!(element instanceof HTMLElement)) throw new Error('viewRef is not a mounted view');
      const { width, height } = getComputedStyle(element);
      const canvas = await html2canvas(element, {
        canvas: Object.assign(document.createElement('canvas'), size),
        scale: size.width / parseFloat(width),
        backgroundColor: null,
        logging: false,
        // Detached from its ancestors, the clone is neither scaled nor clipped by them.
        onclone(clonedDocument, clone) {
          Object.assign(clone.style, { position: 'fixed', top: 0, left: 0, width, height });
          clone.style.transform = 'none';
          clonedDocument.body.replaceChildren(clone);
        },
      });
      return canvas.toDataURL('image/png');
    },
  };
}
