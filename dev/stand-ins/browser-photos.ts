import { createExpoPhotos } from '@/services/photos/expo-photos';
import type { Photos } from '@/services/photos/photos';

import { createBrowserPermission } from './browser-permission';

/** Opens the file chooser instead of the camera. */
export function createBrowserPhotos(): Photos {
  const photos = createExpoPhotos();
  const { requestPermission } = createBrowserPermission('preview.cameraPermission');
  return {
    ...photos,
    async takePhoto() {
      const status = await requestPermission();
      return status === 'granted' ? photos.pickPhoto() : { status: 'permissionDenied' };
    },
  };
}
