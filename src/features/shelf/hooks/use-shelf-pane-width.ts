import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTwoPane } from '@/hooks/use-is-two-pane';

/** Calculated instead of measured, so the grid has its final layout in the first render. */
export function useShelfPaneWidth(): number {
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - insets.left - insets.right;
  return useIsTwoPane() ? availableWidth / 2 : availableWidth;
}
