import { useCallback, useRef } from 'react';

import { attemptWrite } from '@/store/attempt-write';

/**
 * Returns `attemptWrite` for a form that closes after saving. It ignores calls after the first
 * success, so a double tap on Save writes once.
 */
export function useSaveOnce(): (write: () => void) => void {
  const hasSaved = useRef(false);
  return useCallback((write) => {
    if (!hasSaved.current) hasSaved.current = attemptWrite(write);
  }, []);
}
