import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';

import { RequestErrorNotice } from '../components/request-error-notice';
import { SignInPrompt } from '../components/sign-in-prompt';
import { UploadedImageCard } from '../components/uploaded-image-card';
import { useAccountSession } from '../hooks/use-account-session';
import { useUploadedImages } from '../hooks/use-uploaded-images';

export function UploadedImagesScreen(): ReactNode {
  const session = useAccountSession();
  return (
    <Screen>
      <ScreenHeader title="Image links" />
      {session.status === 'signedIn' ? (
        <UploadedImageList />
      ) : (
        <ScrollContent>
          <SignInPrompt expiredEmail={session.email} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function UploadedImageList(): ReactNode {
  const images = useUploadedImages();
  if (images.isSuccess && images.data.length > 0) {
    return (
      <VirtualList
        items={images.data}
        getKey={(image) => image.id}
        // The key stops a recycled row from keeping the previous image's pending deletion.
        renderItem={(image) => <UploadedImageCard key={image.id} image={image} />}
      />
    );
  }
  return (
    <ScrollContent>
      {images.isPending && <Skeleton width="100%" height={140} />}
      {images.isError && (
        <RequestErrorNotice error={images.error} onRetry={() => void images.refetch()} />
      )}
      {images.isSuccess && (
        <EmptyState
          pose="reading"
          title="Nothing uploaded"
          message="A card or recap appears here only after you choose Create link on it."
        />
      )}
    </ScrollContent>
  );
}
