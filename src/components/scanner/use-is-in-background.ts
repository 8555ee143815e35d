import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The `inactive` state does not count, because iOS enters it for every system dialog. */
export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}
