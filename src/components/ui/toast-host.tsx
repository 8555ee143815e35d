import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '@/constants/colors';
import { BORDER_WIDTH, RADII, SPACING } from '@/constants/layout';
import type { ToastKind, ToastOptions } from '@/lib/toast';
import { createThemedStyles } from '@/providers/theme-context';
import { ThemeProvider } from '@/providers/theme-provider';

import { Button } from './button';
import { Icon } from './icon';
import { RowContent } from './row-content';
import { Row } from './stack';
import { Text } from './text';

// Clears the tab bar or a screen's footer.
const BOTTOM_OFFSET = 84;

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'accent' },
} as const;

type ToastParams = ToastConfigParams<ToastOptions>;

const TOAST_CONFIG: ToastConfig = {
  success: (params: ToastParams) => <ToastCard kind="success" params={params} />,
  error: (params: ToastParams) => <ToastCard kind="error" params={params} />,
  info: (params: ToastParams) => <ToastCard kind="info" params={params} />,
};

/** Toasts are dark in both colour schemes, so that they stand out from the cards beneath them. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = insets.bottom + BOTTOM_OFFSET;
  // The library's `avoidKeyboard` works only on iOS, so the container avoids the keyboard instead.
  const keyboardOverlap = Math.max(0, keyboardHeight + SPACING.md - bottomOffset);
  return (
    <View style={[styles.container, { bottom: keyboardOverlap }]}>
      <ThemeProvider appearance="dark">
        <Toast
          avoidKeyboard={false}
          config={TOAST_CONFIG}
          topOffset={insets.top + SPACING.sm}
          bottomOffset={bottomOffset}
        />
      </ThemeProvider>
    </View>
  );
}

function ToastCard({ kind, params }: { kind: ToastKind; params: ToastParams }): ReactNode {
  const styles = useStyles();
  const { message, action } = params.props;
  // The library only moves a hidden toast off screen, where its action would stay reachable.
  if (!params.isVisible) return null;

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row gap="md" style={styles.toast}>
      <Icon {...TOAST_ICONS[kind]} size={26} />
      <RowContent
        accessory={
          action && <Button label={action.label} variant="tonal" isCompact onPress={handleAction} />
        }
      >
        <Text variant="bodyStrong" numberOfLines={3}>
          {params.text1}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        )}
      </RowContent>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    width: '92%',
    maxWidth: 420,
    minHeight: 60,
    padding: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    // A shadow does not separate the toast from a card in dark mode.
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
