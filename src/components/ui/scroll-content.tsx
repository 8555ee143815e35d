import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';

import { contentStyles } from './content-styles';

// Keeps the focused field and its error above a ScreenFooter that rests on the keyboard.
const KEYBOARD_OFFSET = BUTTON_HEIGHT + 3 * SPACING.xl;

interface ScrollContentProps extends PropsWithChildren {
  /** Uses the full width on a tablet. */
  isWide?: boolean;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ isWide = false, children }: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      contentContainerStyle={styles.container}
    >
      <View style={[contentStyles.column, isWide && contentStyles.wide, styles.content]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
