import { useCallback, useRef } from 'react';

import { attemptWrite } from '@/store/attempt-write';

/**
 * Returns `attemptWrite` for a form that closes after saving. It ignores calls after the first
 * success, so a double tap on Save writes once. An ignored call returns false.
 */
export function useSaveOnce(): (write: () => void) => boolean {
  const hasSaved = useRef(false);
  return useCallback((write) => {
    if (hasSaved.current) return false;
    hasSaved.current = attemptWrite(write);
    return hasSaved.current;
  }, []);
}
