import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';

import { MS_PER_MINUTE, type Timestamp } from '@/domain/local-date';
import { useOnForeground } from '@/hooks/use-on-foreground';

/** Returns `just now` or text such as `2 hours ago`, and keeps it current. */
export function useAgeText(timestamp: Timestamp): string {
  const [nowMs, setNowMs] = useState(Date.now);
  useOnForeground(() => setNowMs(Date.now()));
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), MS_PER_MINUTE);
    return () => clearInterval(intervalId);
  }, []);

  const timestampMs = Date.parse(timestamp);
  if (nowMs - timestampMs < MS_PER_MINUTE) return 'just now';
  return formatDistanceStrict(timestampMs, nowMs, { addSuffix: true });
}
