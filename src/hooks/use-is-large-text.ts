import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

/** True when the system's text size is too large for two texts side by side on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
