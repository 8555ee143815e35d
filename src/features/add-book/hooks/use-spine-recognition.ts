import { extractSpineTitles } from '@/domain/book-entry/spine-titles';
import { type PhotoRecognition, usePhotoRecognition } from '@/hooks/use-photo-recognition';
import { useServices } from '@/providers/services-context';
import type { Photo } from '@/services/photos/photos';

/** Clockwise degrees. English spines read downward, and many others upward. */
const SPINE_ROTATIONS = [270, 90] as const;

export interface RecognizedShelf {
  photoUri: string;
  titles: string[];
}

export function useSpineRecognition(
  onRecognized: (shelf: RecognizedShelf) => void,
): PhotoRecognition {
  const { photos, textRecognizer } = useServices();

  async function recognizeTitles(photo: Photo): Promise<string[]> {
    const verticalLines: string[] = [];
    // Sequential, because each rotation decodes the whole photo in memory.
    for (const degrees of SPINE_ROTATIONS) {
      const rotatedPhoto = await photos.rotatePhoto(photo, degrees);
      verticalLines.push(...(await textRecognizer.recognizeLines(rotatedPhoto.uri)));
    }
    const horizontalLines = await textRecognizer.recognizeLines(photo.uri);
    return extractSpineTitles([...verticalLines, ...horizontalLines]);
  }

  return usePhotoRecognition(recognizeTitles, (titles, photo) =>
    onRecognized({ photoUri: photo.uri, titles }),
  );
}
