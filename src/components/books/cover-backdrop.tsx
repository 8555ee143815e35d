import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_TINTS } from '@/constants/cover-tint';
import type { Book } from '@/domain/books/book';
import { getCoverDesign } from '@/domain/books/cover-design';
import { useCoverImageUri } from '@/hooks/use-cover-image-uri';
import { useColorScheme } from '@/providers/theme-context';

const BLUR_RADIUS = 40;

/** Tints the top of its parent with the cover's colour, or with its image, blurred. */
export function CoverBackdrop({ book }: { book: Pick<Book, 'title' | 'coverUri'> }): ReactNode {
  const imageUri = useCoverImageUri(book.coverUri);
  const { overlay } = COVER_TINTS[useColorScheme()];
  const { background, tint } = getCoverDesign(book.title);
  const backgroundColor = tint ?? background;
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor }]}>
      {imageUri !== null && (
        <Image
          source={{ uri: imageUri }}
          blurRadius={BLUR_RADIUS}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient colors={overlay} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 360, pointerEvents: 'none' },
});
