import type { PropsWithChildren, ReactNode } from 'react';

import { useAutomaticBackup } from '@/features/backup';
import { useEntitlementSync } from '@/features/pro';
import { useReminderSync } from '@/features/reminder';
import { useShareSync } from '@/features/sharing';
import { useLiveActivitySync } from '@/features/timer';

/** Runs the work that continues on every screen. */
export function BackgroundTasks({ children }: PropsWithChildren): ReactNode {
  useAutomaticBackup();
  useEntitlementSync();
  useLiveActivitySync();
  useReminderSync();
  useShareSync();
  return children;
}
