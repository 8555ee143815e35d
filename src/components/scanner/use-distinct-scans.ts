import { useRef } from 'react';

/** A barcode counts as new again after it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 2500;

type ScanHandler = (text: string) => void;

/** Returns a handler that calls `onScan` once for each time a barcode comes into view. */
export function useDistinctScans(onScan: ScanHandler, isPaused: boolean): ScanHandler {
  const lastSeenMsByText = useRef(new Map<string, number>());

  return function handleScan(text) {
    const nowMs = Date.now();
    const lastSeenMs = lastSeenMsByText.current.get(text) ?? -Infinity;
    const isRepeat = nowMs - lastSeenMs < REPEAT_TIMEOUT_MS;
    // A new barcode is not recorded during a pause, so it is reported as soon as the pause ends.
    if (isPaused && !isRepeat) return;
    lastSeenMsByText.current.set(text, nowMs);
    if (!isRepeat) onScan(text);
  };
}
