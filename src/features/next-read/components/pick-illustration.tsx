import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { BookCover } from '@/components/books/book-cover';
import { Fox } from '@/components/fox/fox';
import { Column } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { createThemedStyles } from '@/providers/theme-context';

const MAX_SIZE = 310;
const MIN_SIZE = 190;
/** The height that the header, filters, title and buttons need. */
const RESERVED_HEIGHT = 430;
const ENTERING_ANIMATION = FadeInRight.duration(240);

/** The fox presenting the book's cover. */
export function PickIllustration({ book }: { book: Book }): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, height - RESERVED_HEIGHT));
  return (
    <Column align="center" justify="center" style={[styles.circle, { width: size, height: size }]}>
      <Animated.View key={book.id} entering={ENTERING_ANIMATION}>
        <BookCover book={book} width={size * 0.56} />
      </Animated.View>
      <View style={styles.fox}>
        <Fox pose="celebrating" size={size * 0.44} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: RADII.round, backgroundColor: colors.surface },
  fox: { position: 'absolute', right: '-8%', bottom: 0 },
}));
