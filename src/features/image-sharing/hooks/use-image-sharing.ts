import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

import { CANVAS_WIDTH, CAPTURE_PIXELS_PER_POINT } from '../canvas-size';

interface ImageSharingOptions {
  /** The `height` of the ImageCanvas. */
  height: number;
  /** With the extension `.png`. */
  fileName: string;
}

export interface ImageSharing {
  canvasRef: RefObject<View | null>;
  /** Returns the URI of a temporary PNG, 1080 pixels wide. */
  captureImage: () => Promise<string>;
  /** Hands the PNG to the phone's share sheet. Nothing is uploaded. */
  shareImage: () => void;
  isSharing: boolean;
}

export function useImageSharing({ height, fileName }: ImageSharingOptions): ImageSharing {
  const { shareSheet, viewCapture } = useServices();
  const canvasRef = useRef<View>(null);

  function captureImage(): Promise<string> {
    return viewCapture.capturePng(canvasRef, {
      width: CANVAS_WIDTH * CAPTURE_PIXELS_PER_POINT,
      height: Math.round(height * CAPTURE_PIXELS_PER_POINT),
    });
  }

  const sharing = useMutation({
    mutationFn: async () => shareSheet.shareImage(await captureImage(), fileName),
    onError: () =>
      showErrorToast("The image couldn't be shared", {
        message: 'Check that your phone has free space.',
        action: { label: 'Retry', onPress: shareImage },
      }),
  });

  function shareImage(): void {
    sharing.mutate();
  }

  return { canvasRef, captureImage, shareImage, isSharing: sharing.isPending };
}
