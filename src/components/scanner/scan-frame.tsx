import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { Column } from '../ui/stack';

/** Shows where to hold the code. The camera also reads one outside it. */
export function ScanFrame({ isSquare }: { isSquare: boolean }): ReactNode {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  return (
    <Column isFlexible align="center" justify="center" style={styles.container}>
      <View style={[styles.frame, isTablet && styles.large, isSquare && styles.square]} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: SPACING.md, pointerEvents: 'none' },
  frame: {
    flex: 1,
    width: 290,
    maxWidth: '88%',
    maxHeight: 170,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  large: { width: 440, maxHeight: 250 },
  square: { width: 230, maxHeight: 230 },
}));
