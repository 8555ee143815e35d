import { useMutation } from '@tanstack/react-query';

import { extractSpineTitles } from '@/domain/book-entry/spine-titles';
import { useServices } from '@/providers/services-context';
import type { Photo } from '@/services/photos/photos';

import { getPhoto, type PhotoSource } from '../get-photo';

/** English spines read downward, and most others upward. A book lying flat needs no rotation. */
const SPINE_ROTATIONS = [270, 90] as const;

export interface RecognizedShelf {
  photoUri: string;
  titles: string[];
}

export type RecognitionStatus = 'idle' | 'loading' | 'permissionDenied' | 'noText' | 'failed';

interface SpineRecognition {
  status: RecognitionStatus;
  requestPhoto: (source: PhotoSource) => void;
}

export function useSpineRecognition(
  onRecognized: (shelf: RecognizedShelf) => void,
): SpineRecognition {
  const { photos, textRecognizer } = useServices();

  // Sequential, because each rotation decodes the whole photo in memory.
  async function recognizeSpineLines(photo: Photo): Promise<string[]> {
    const lines: string[] = [];
    for (const degrees of SPINE_ROTATIONS) {
      const rotatedPhoto = await photos.rotate(photo, degrees);
      lines.push(...(await textRecognizer.recognizeLines(rotatedPhoto.uri)));
    }
    return [...lines, ...(await textRecognizer.recognizeLines(photo.uri))];
  }

  async function recognizeShelf(source: PhotoSource): Promise<RecognitionStatus> {
    const result = await getPhoto(photos, source);
    if (result.status === 'cancelled') return 'idle';
    if (result.status === 'permissionDenied') return 'permissionDenied';
    const titles = extractSpineTitles(await recognizeSpineLines(result.photo));
    if (titles.length === 0) return 'noText';
    onRecognized({ photoUri: result.photo.uri, titles });
    return 'idle';
  }

  const { mutate, data, isPending, isError } = useMutation({ mutationFn: recognizeShelf });
  const settledStatus = isError ? 'failed' : (data ?? 'idle');
  return { status: isPending ? 'loading' : settledStatus, requestPhoto: mutate };
}
