import type { PhotoResult, Photos } from './photos';

export type PhotoSource = 'camera' | 'library';

export function getPhoto(photos: Photos, source: PhotoSource): Promise<PhotoResult> {
  return source === 'camera' ? photos.takePhoto() : photos.pickPhoto();
}
