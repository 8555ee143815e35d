import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLibraryStore } from '@/providers/library-provider';
import type { LibraryState } from '@/store/library-state';

/**
 * Follows the store only while the screen is focused, so a hidden screen that calculates over the
 * whole library does no work after a write.
 */
export function useFocusedLibrary(): LibraryState {
  const store = useLibraryStore();
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return state;
}
