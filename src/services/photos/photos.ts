import type { ImageSize } from '../image-size';

/** A temporary image. Keep it with `Files.copyFromUri`. */
export interface Photo extends ImageSize {
  uri: string;
}

export type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface Photos {
  /** Opens the camera, asking for permission if needed. */
  takePhoto(): Promise<PhotoResult>;
  /** Opens the system photo picker. */
  pickPhoto(): Promise<PhotoResult>;
  /** Crops around the centre to the aspect ratio of `size`, and returns a JPEG of that size. */
  cropAndResize(photo: Photo, size: ImageSize): Promise<Photo>;
  /** Returns a JPEG copy, rotated clockwise. */
  rotatePhoto(photo: Photo, degrees: 90 | 180 | 270): Promise<Photo>;
}
