import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

export const contentStyles = StyleSheet.create({
  /** A column inside the gutters, centred on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  /** Added to `column` by content that has its own tablet layout. */
  wide: { maxWidth: '100%' },
});
