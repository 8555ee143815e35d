import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Returns a function for an event handler. It announces `message` as the next render passes it. */
export function useAnnouncementRequest(message: string): () => void {
  const [requestCount, setRequestCount] = useState(0);
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    if (requestCount > 0) announceMessage();
  }, [requestCount]);
  return () => setRequestCount((count) => count + 1);
}
