import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ButtonVariant } from '@/components/ui/button-variants';
import { useAccountSession, useAuthorizedRequest } from '@/features/account';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

import { ImageLinkSheet } from './image-link-sheet';

interface CreateLinkButtonProps {
  /** The `captureImage` of `useImageSharing`. */
  captureImage: () => Promise<string>;
  /** Runs first. Returning false cancels the upload, for example after opening the paywall. */
  onBeforeCreate?: () => boolean;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isFlexible?: boolean;
}

/** The only control that uploads an image. It opens the sign-in screen when there is no session. */
export function CreateLinkButton({
  captureImage,
  onBeforeCreate = () => true,
  variant = 'text',
  ...buttonProps
}: CreateLinkButtonProps): ReactNode {
  const navigation = useRootNavigation();
  const session = useAccountSession();
  const sendAuthorizedRequest = useAuthorizedRequest();

  const upload = useMutation({
    mutationFn: async () => {
      const image = { uri: await captureImage(), name: 'image.png', type: 'image/png' } as const;
      return sendAuthorizedRequest(({ api, token }) => api.uploadMedia(token, image));
    },
    onError: (error): void => {
      if (hasApiErrorCode(error, 'unauthorized')) navigation.navigate('SignIn');
      else showApiErrorToast(error, () => upload.mutate());
    },
  });

  function createLink(): void {
    if (!onBeforeCreate()) return;
    if (session.status === 'signedIn') upload.mutate();
    else navigation.navigate('SignIn');
  }

  return (
    <>
      <Button
        {...buttonProps}
        label="Create link"
        icon="link"
        variant={variant}
        isLoading={upload.isPending}
        onPress={createLink}
      />
      {upload.isSuccess && <ImageLinkSheet image={upload.data} onClose={upload.reset} />}
    </>
  );
}
