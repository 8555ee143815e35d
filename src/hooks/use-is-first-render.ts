import { useDeferredValue } from 'react';

/** True until the first render is displayed. A screen skips its costly part in it, to open at once. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
