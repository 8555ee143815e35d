import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onForeground` each time the app becomes `active`: after the background, and on iOS also
 * after `inactive`, as when a system prompt closes.
 */
export function useOnForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
