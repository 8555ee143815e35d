import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { getTimestampDate } from '@/domain/local-date';
import { formatShortDate } from '@/domain/text/format-date';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { useToday } from '@/hooks/use-today';
import type { MediaItem } from '@/lib/api/api-types';
import { useConfirmation } from '@/providers/confirmation-context';
import { createThemedStyles } from '@/providers/theme-context';

import { useDeleteUploadedImage } from '../hooks/use-uploaded-images';

export function UploadedImageCard({ image }: { image: MediaItem }): ReactNode {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const { sendText } = useTextSharing();
  const deletion = useDeleteUploadedImage(image.id);
  const dateText = formatShortDate(getTimestampDate(image.createdAt), useToday());

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this image link?',
      message: 'The image is deleted from our server, and its link stops working.',
      confirmLabel: 'Delete link',
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Card style={styles.card}>
      <Image
        source={{ uri: image.url }}
        accessibilityLabel="Uploaded image"
        contentPosition="top"
        style={styles.thumbnail}
      />
      <Column gap="md" isFlexible>
        <Column>
          <Text variant="bodyStrong">Uploaded {dateText}</Text>
          <Text variant="caption" color="textMuted">
            Open to anyone with the link
          </Text>
        </Column>
        <Row gap="sm">
          <Button
            label="Send link"
            icon="share-outline"
            variant="tonal"
            isCompact
            isFlexible
            onPress={() => sendText(image.url)}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete the image of ${dateText}`}
            variant="destructive"
            isDisabled={deletion.isPending}
            onPress={confirmDeletion}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  thumbnail: { width: 84, height: 105, borderRadius: RADII.tag, backgroundColor: colors.border },
}));
