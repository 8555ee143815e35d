import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { DEFAULT_REMINDER_TIME } from '@/domain/reading/reminder-schedule';
import { usePermission } from '@/hooks/use-permission';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { updatePreferences } from '@/store/actions/preference-actions';
import { attemptWrite } from '@/store/attempt-write';

import { PermissionNotice } from '../components/permission-notice';
import { ReminderPreview } from '../components/reminder-preview';
import { ReminderTimeRow } from '../components/reminder-time-row';

export function ReminderScreen(): ReactNode {
  const store = useLibraryStore();
  const reminderTime = useLibrary((state) => state.preferences.reminderTime);
  const { status, lacksPermission, requestPermission } = usePermission('notifications');

  function saveTime(time: string | null): boolean {
    return attemptWrite(() => updatePreferences(store, { reminderTime: time }));
  }

  function toggleReminder(isOn: boolean): void {
    const isSaved = saveTime(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isSaved && isOn && status !== 'granted') requestPermission();
  }

  return (
    <Screen>
      <ScreenHeader title="Reading reminder" />
      <ScrollContent>
        {reminderTime !== null && lacksPermission && (
          <PermissionNotice isBlocked={status === 'blocked'} onRequest={requestPermission} />
        )}
        <ReminderPreview time={reminderTime} />
        <ListCard>
          <SwitchRow
            icon="notifications"
            title="Daily reminder"
            description="Skipped if you've read that day"
            isOn={reminderTime !== null}
            onChange={toggleReminder}
          />
          {reminderTime !== null && <ReminderTimeRow time={reminderTime} onChange={saveTime} />}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
