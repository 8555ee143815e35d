import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { getMainTitle } from '@/domain/books/book-labels';
import { getCoverDesign, getTitleInitials } from '@/domain/books/cover-design';

import { CoverArtwork } from './cover-artwork';

const MAX_WIDTH_WITHOUT_TITLE = 70;

/** The cover of a book without an image. As artwork, its text scales with `width` alone. */
export function InitialsTile({ title, width }: { title: string; width: number }): ReactNode {
  const { background, foreground, motif } = getCoverDesign(title);
  const hasTitle = width > MAX_WIDTH_WITHOUT_TITLE;
  const initialsStyle = {
    color: foreground,
    marginTop: width * (hasTitle ? 0.17 : 0.34),
    fontSize: width * (hasTitle ? 0.32 : 0.36),
    lineHeight: width * 0.44,
  };
  const titleStyle = { color: foreground, fontSize: width * 0.108, lineHeight: width * 0.14 };

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <CoverArtwork motif={motif} color={foreground} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, styles.initials, initialsStyle]}
      >
        {getTitleInitials(title)}
      </Text>
      {hasTitle && (
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          style={[styles.text, styles.title, titleStyle]}
        >
          {getMainTitle(title)}
        </Text>
      )}
    </View>
  );
}

// The left margins include the spine.
const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILIES.serif, textAlign: 'center' },
  initials: { marginLeft: '5%' },
  title: { marginLeft: '14%', marginRight: '9%' },
});
