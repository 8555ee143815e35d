import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { contentStyles } from './content-styles';
import { Column } from './stack';

/** Holds a screen's main buttons at the bottom, and rises with the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
      <Column gap="sm" style={contentStyles.column}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingVertical: SPACING.md, backgroundColor: colors.background },
}));
