import { COLORS, type ColorScheme, type Gradient } from './colors';

interface CoverTint {
  /** Fades a cover into the background. A lower opacity would cost the header's text its contrast. */
  overlay: Gradient;
  /** Replaces `primary`, which lacks 4.5:1 contrast on a tint. */
  link: string;
}

export const COVER_TINTS: Record<ColorScheme, CoverTint> = {
  light: { overlay: ['rgba(244, 246, 251, 0.79)', COLORS.light.background], link: '#115e59' },
  dark: { overlay: ['rgba(11, 18, 32, 0.74)', COLORS.dark.background], link: '#5eead4' },
};
