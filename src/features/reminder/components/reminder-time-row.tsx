import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { TouchableRow } from '@/components/ui/list-row';
import { getReminderInstant } from '@/domain/reading/reminder-schedule';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/providers/services-context';
import { useColorScheme } from '@/providers/theme-context';

interface ReminderTimeRowProps {
  /** A local `HH:MM`. */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactNode {
  const { DateTimePickerView } = useServices().dateTimePicker;
  const colorScheme = useColorScheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(instant: Date): void {
    setIsPickerOpen(false);
    onChange(format(instant, 'HH:mm'));
  }

  return (
    <>
      <TouchableRow
        icon="time"
        title="Time"
        description={`Every day at about ${time}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePickerView
          mode="time"
          value={getReminderInstant(today, time)}
          colorScheme={colorScheme}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
