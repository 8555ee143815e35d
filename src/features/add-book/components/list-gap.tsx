import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** The separator of a FlashList of cards, which does not support the `gap` style. */
export function ListGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
});
