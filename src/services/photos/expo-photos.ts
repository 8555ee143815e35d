import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImageSize } from '../image-size';
import type { Photo, PhotoResult, Photos } from './photos';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

// A decoded photo holds about 50 MB of native memory, so release it before garbage collection.
async function saveJpeg(context: ImageManipulatorContext): Promise<Photo> {
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, width, height };
  } finally {
    context.release();
  }
}

async function toPhotoResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // Re-encoding drops the location and applies the EXIF orientation, which iOS text recognition
  // ignores.
  return { status: 'picked', photo: await saveJpeg(ImageManipulator.manipulate(asset.uri)) };
}

function cropAndResize(photo: Photo, size: ImageSize): Promise<Photo> {
  const scale = Math.min(photo.width / size.width, photo.height / size.height);
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const originX = Math.floor((photo.width - width) / 2);
  const originY = Math.floor((photo.height - height) / 2);
  return saveJpeg(
    ImageManipulator.manipulate(photo.uri).crop({ originX, originY, width, height }).resize(size),
  );
}

export function createExpoPhotos(): Photos {
  return {
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: 'permissionDenied' };
      return toPhotoResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    },
    pickPhoto: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(toPhotoResult),
    cropAndResize,
    rotatePhoto: (photo, degrees) =>
      saveJpeg(ImageManipulator.manipulate(photo.uri).rotate(degrees)),
  };
}
