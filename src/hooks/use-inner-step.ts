import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAndroidBack } from './use-android-back';

/**
 * For a step that covers its screen without being a route. Android's back button calls `onBack`,
 * and the swipe-back gesture of iOS is disabled, because it can only close the whole screen.
 */
export function useInnerStep(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  useAndroidBack(onBack, isEnabled);
  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isEnabled, navigation]);
}
