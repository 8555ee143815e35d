import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDeleteUploadedImage } from '@/features/account';
import { useTextSharing } from '@/hooks/use-text-sharing';
import type { MediaItem } from '@/lib/api/api-types';

interface ImageLinkSheetProps {
  image: MediaItem;
  onClose: () => void;
}

export function ImageLinkSheet({ image, onClose }: ImageLinkSheetProps): ReactNode {
  const { sendText, copyText } = useTextSharing();
  const deletion = useDeleteUploadedImage(image.id);
  return (
    <Sheet title="Your link is ready" onClose={onClose}>
      <Text color="textMuted">
        Anyone with the link can see this image. You can delete it later under Profile, Account.
      </Text>
      <Card>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label" numberOfLines={2} selectable>
              {image.url}
            </Text>
          </Column>
          <IconButton
            icon="copy-outline"
            label="Copy link"
            variant="tonal"
            onPress={() => copyText(image.url, 'Link copied')}
          />
        </Row>
      </Card>
      <Column gap="xs">
        <Button label="Send link" icon="share-outline" onPress={() => sendText(image.url)} />
        <Button
          label="Delete link"
          variant="destructiveText"
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess: onClose })}
        />
      </Column>
    </Sheet>
  );
}
