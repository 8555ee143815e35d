import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { useCoverImageUri } from '@/hooks/use-cover-image-uri';

import { InitialsTile } from './initials-tile';

export const COVER_HEIGHT_RATIO = 1.5;

interface BookCoverProps {
  book: { title: string; coverUri?: string | null };
  width: number;
}

/** Decorative. The initials tile stays beneath the image, so it shows when the image cannot load. */
export function BookCover({ book, width }: BookCoverProps): ReactNode {
  const imageUri = useCoverImageUri(book.coverUri ?? null);
  const shapeStyle = { width, height: width * COVER_HEIGHT_RATIO, borderRadius: 2 + width / 24 };
  return (
    <View aria-hidden style={[styles.cover, shapeStyle]}>
      <InitialsTile title={book.title} width={width} />
      {imageUri !== null && (
        <Image
          source={{ uri: imageUri }}
          recyclingKey={imageUri}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', boxShadow: SHADOWS.cover },
});
