import type { ImageSize } from '@/services/image-size';
import type { Photo, PhotoResult, Photos } from '@/services/photos/photos';

/** An edit appends itself to the URI, as in `file:///cache/photo.jpg#rotated-90`. */
export class FakePhotos implements Photos {
  /** The outcome of both `takePhoto` and `pickPhoto`. */
  result: PhotoResult = {
    status: 'picked',
    photo: { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 },
  };

  async takePhoto() {
    return this.result;
  }

  async pickPhoto() {
    return this.result;
  }

  async cropAndResize(photo: Photo, size: ImageSize) {
    return { uri: `${photo.uri}#${size.width}x${size.height}`, ...size };
  }

  async rotatePhoto(photo: Photo, degrees: number) {
    const uri = `${photo.uri}#rotated-${degrees}`;
    return degrees === 180 ? { ...photo, uri } : { uri, width: photo.height, height: photo.width };
  }
}
