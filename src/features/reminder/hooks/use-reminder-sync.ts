import { useEffect } from 'react';

import { listReminderInstants } from '@/domain/reading/reminder-schedule';
import { isReadingDay } from '@/domain/reading/streak';
import { usePermission } from '@/hooks/use-permission';
import { useToday } from '@/hooks/use-today';
import { reportError } from '@/lib/report-error';
import { showErrorToast } from '@/lib/toast';
import { useLibrary } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

import { REMINDER_CONTENT } from '../reminder-content';

/** Reschedules the notifications when `reminderTime` or `hasReadToday` changes. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const today = useToday();
  const reminderTime = useLibrary((state) => state.preferences.reminderTime);
  const hasReadToday = useLibrary((state) => isReadingDay(state.activity, today));
  const isPermitted = usePermission('notifications').status === 'granted';

  // `today` is a dependency so that each new day extends the schedule.
  useEffect(() => {
    if (reminderTime === null) {
      notifications.clearReminders().catch(handleSyncError);
    } else if (isPermitted) {
      const instants = listReminderInstants(reminderTime, hasReadToday, new Date());
      const reminders = instants.map((date) => ({ date, ...REMINDER_CONTENT }));
      notifications.replaceReminders(reminders).catch(handleSyncError);
    }
  }, [hasReadToday, isPermitted, notifications, reminderTime, today]);
}

function handleSyncError(error: unknown): void {
  reportError(error);
  showErrorToast("Your reminder didn't update", {
    message: 'Foxleaf will try again the next time it starts.',
  });
}
