import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Row } from '@/components/ui/stack';

import { CreateLinkButton } from './create-link-button';
import type { ImageSharing } from '../hooks/use-image-sharing';

export function ImageSharingFooter({
  captureImage,
  shareImage,
  isSharing,
}: Omit<ImageSharing, 'canvasRef'>): ReactNode {
  return (
    <ScreenFooter>
      <Row gap="md">
        <CreateLinkButton captureImage={captureImage} variant="tonal" isFlexible />
        <Button
          label="Share"
          icon="share-outline"
          isFlexible
          isLoading={isSharing}
          onPress={shareImage}
        />
      </Row>
    </ScreenFooter>
  );
}
