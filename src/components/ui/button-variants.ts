import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

export type ButtonVariant =
  'primary' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primary',
  outlined: 'text',
  text: 'primary',
  destructive: 'error',
  destructiveText: 'error',
};

export const useButtonVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
  },
  text: {},
  destructive: { backgroundColor: colors.errorContainer },
  destructiveText: {},
}));
