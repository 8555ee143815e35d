import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BookCover, COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/theme-context';

import type { BookFieldProps } from '../../hooks/use-book-form';
import { useCoverPhoto } from '../../hooks/use-cover-photo';

export const COVER_FIELD_WIDTH = 110;

/** The cover as it will look, updated while the title is typed. Pressing it changes the photo. */
export function CoverField({ control }: BookFieldProps): ReactNode {
  const styles = useStyles();
  const title = useWatch({ control, name: 'title' });
  const { field: cover } = useController({ control, name: 'coverUri' });
  const { field: photo } = useController({ control, name: 'coverPhotoUri' });
  const { requestPhoto, isLoading } = useCoverPhoto(photo.onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasImage = cover.value !== null || photo.value !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function removeCover(): void {
    cover.onChange(null);
    photo.onChange(null);
  }

  const actions: SheetAction[] = [
    { title: 'Take a photo', icon: 'camera', onPress: () => requestPhoto('camera') },
    { title: 'Choose a photo', icon: 'images', onPress: () => requestPhoto('library') },
  ];
  if (hasImage) {
    actions.push({ title: 'Remove cover', icon: 'trash', tone: 'error', onPress: removeCover });
  }

  return (
    <>
      <Touchable
        aria-label={hasImage ? 'Change cover' : 'Add cover'}
        disabled={isLoading}
        onPress={openSheet}
        style={styles.field}
      >
        <CoverPreview title={title.trim()} coverUri={cover.value} photoUri={photo.value} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={16} color="onPrimary" />
        </View>
      </Touchable>
      {isSheetOpen && (
        <ActionSheet title="Cover" actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface CoverPreviewProps {
  title: string;
  coverUri: string | null;
  photoUri: string | null;
}

function CoverPreview({ title, coverUri, photoUri }: CoverPreviewProps): ReactNode {
  const styles = useStyles();
  if (photoUri !== null) {
    return (
      <Image
        source={{ uri: photoUri }}
        accessibilityLabel="Your cover photo"
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
    );
  }
  if (title !== '' || coverUri !== null) {
    return <BookCover book={{ title, coverUri }} width={COVER_FIELD_WIDTH} />;
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="book-outline" size={30} color="primary" />
      <Text
        variant="label"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        Add cover
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    width: COVER_FIELD_WIDTH,
    height: COVER_FIELD_WIDTH * COVER_HEIGHT_RATIO,
    marginTop: SPACING.xs,
  },
  photo: { borderRadius: RADII.tag },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.tag,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  cameraBadge: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
