import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Preferences } from '@/domain/preferences';
import { usePermission } from '@/hooks/use-permission';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const APPEARANCE_DESCRIPTIONS: Record<Preferences['appearance'], string> = {
  system: 'follows system',
  light: 'always light',
  dark: 'always dark',
};

export function SettingsSection({ preferences }: { preferences: Preferences }): ReactNode {
  const navigation = useRootNavigation();
  const { lacksPermission } = usePermission('notifications');
  const { appearance, reminderTime } = preferences;
  return (
    <Section title="Settings">
      <ListCard>
        <TouchableRow
          icon="color-palette"
          title="Themes"
          description={`Shelf styles · ${APPEARANCE_DESCRIPTIONS[appearance]}`}
          onPress={() => navigation.navigate('Themes')}
        />
        <TouchableRow
          icon="notifications"
          title="Reading reminder"
          description={describeReminder(reminderTime, lacksPermission)}
          onPress={() => navigation.navigate('Reminder')}
        />
        <TouchableRow
          icon="shield-checkmark"
          title="Your data"
          description="What stays here and what leaves"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </Section>
  );
}

function describeReminder(
  reminderTime: Preferences['reminderTime'],
  lacksPermission: boolean,
): string {
  if (reminderTime === null) return 'Off';
  return lacksPermission ? 'Allow notifications to get it' : `Daily at ${reminderTime}`;
}
