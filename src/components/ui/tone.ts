import type { ColorName } from '@/constants/colors';

export type Tone = 'primary' | 'accent' | 'error' | 'neutral';

/** Each pair has a contrast of at least 4.5:1 in both colour schemes. */
export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  primary: { container: 'primaryContainer', content: 'primary' },
  accent: { container: 'accentContainer', content: 'accent' },
  error: { container: 'errorContainer', content: 'error' },
  neutral: { container: 'border', content: 'textMuted' },
};
