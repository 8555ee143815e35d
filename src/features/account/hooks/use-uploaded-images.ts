import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasApiErrorCode } from '@/lib/api/api-error';
import type { MediaItem } from '@/lib/api/api-types';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { showSuccessToast } from '@/lib/toast';

import { useAccountSession } from './use-account-session';
import { useAuthorizedRequest } from './use-authorized-request';

const QUERY_KEY = ['uploadedImages'];

export function useUploadedImages(): UseQueryResult<MediaItem[]> {
  const { email } = useAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();
  return useQuery({
    queryKey: [...QUERY_KEY, email],
    queryFn: () => sendAuthorizedRequest(({ api, token }) => api.listMedia(token)),
  });
}

export function useDeleteUploadedImage(imageId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const sendAuthorizedRequest = useAuthorizedRequest();

  async function deleteImage(): Promise<void> {
    try {
      await sendAuthorizedRequest(({ api, token }) => api.deleteMedia(token, imageId));
    } catch (error) {
      // Another phone, or an attempt whose response was lost, has already deleted it.
      if (!hasApiErrorCode(error, 'media_not_found')) throw error;
    }
  }

  const deletion = useMutation({
    mutationFn: deleteImage,
    onSuccess: () => {
      showSuccessToast('Image link deleted');
      return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
    onError: (error): void => showApiErrorToast(error, () => deletion.mutate()),
  });
  return deletion;
}
