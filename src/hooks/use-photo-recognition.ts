import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { getPhoto, type PhotoSource } from '@/services/photos/get-photo';
import type { Photo } from '@/services/photos/photos';

export type RecognitionStatus = 'idle' | 'loading' | 'permissionDenied' | 'noText' | 'failed';

export interface PhotoRecognition {
  status: RecognitionStatus;
  requestPhoto: (source: PhotoSource) => void;
}

/** Gets a photo and reads it with `recognizeLines`. Calls `onRecognized` when it has any text. */
export function usePhotoRecognition(
  recognizeLines: (photo: Photo) => Promise<string[]>,
  onRecognized: (lines: string[], photo: Photo) => void,
): PhotoRecognition {
  const { photos } = useServices();

  async function recognizePhoto(source: PhotoSource): Promise<RecognitionStatus> {
    const result = await getPhoto(photos, source);
    if (result.status === 'cancelled') return 'idle';
    if (result.status === 'permissionDenied') return 'permissionDenied';
    const lines = await recognizeLines(result.photo);
    if (lines.length === 0) return 'noText';
    onRecognized(lines, result.photo);
    return 'idle';
  }

  const { mutate, data, isPending, isError } = useMutation({ mutationFn: recognizePhoto });
  const settledStatus = isError ? 'failed' : (data ?? 'idle');
  return { status: isPending ? 'loading' : settledStatus, requestPhoto: mutate };
}
