import { useMutation } from '@tanstack/react-query';

import { useOpenSettings } from '@/hooks/use-open-settings';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import { getPhoto, type PhotoSource } from '@/services/photos/get-photo';
import type { PhotoResult } from '@/services/photos/photos';

/** In pixels: the largest cover on screen at three pixels a point. */
const COVER_SIZE = { width: 600, height: 900 };

interface CoverPhoto {
  requestPhoto: (source: PhotoSource) => void;
  isLoading: boolean;
}

/** `onPhoto` receives the URI of a temporary file, cropped and resized to a cover. */
export function useCoverPhoto(onPhoto: (photoUri: string) => void): CoverPhoto {
  const { photos } = useServices();
  const openSettings = useOpenSettings();

  async function getCoverPhoto(source: PhotoSource): Promise<PhotoResult> {
    const result = await getPhoto(photos, source);
    if (result.status !== 'picked') return result;
    return { status: 'picked', photo: await photos.cropAndResize(result.photo, COVER_SIZE) };
  }

  function handleResult(result: PhotoResult): void {
    if (result.status === 'picked') onPhoto(result.photo.uri);
    if (result.status === 'permissionDenied') {
      showErrorToast('Camera access is off', {
        message: 'Allow it, or choose a photo instead.',
        action: { label: 'Settings', onPress: openSettings },
      });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: getCoverPhoto,
    onSuccess: handleResult,
    onError: () => showErrorToast("That photo couldn't be used", { message: 'Try another one.' }),
  });
  return { requestPhoto: mutate, isLoading: isPending };
}
