import { useWindowDimensions } from 'react-native';

import { MIN_TWO_PANE_WIDTH } from '@/constants/layout';

/** True on a tablet held sideways. */
export function useIsTwoPane(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TWO_PANE_WIDTH && width > height;
}
