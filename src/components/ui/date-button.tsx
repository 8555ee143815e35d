import { type ReactNode, useState } from 'react';

import { type LocalDate, parseLocalDate, toLocalDate } from '@/domain/local-date';
import { formatRelativeDate } from '@/domain/text/format-date';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/providers/services-context';
import { useColorScheme } from '@/providers/theme-context';

import { Button } from './button';

interface DateButtonProps {
  /** Spoken by screen readers before the date. */
  label: string;
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  isFlexible?: boolean;
}

/** Shows a date, and opens the platform's picker, which offers no date after today. */
export function DateButton({ label, value, onChange, isFlexible }: DateButtonProps): ReactNode {
  const { DateTimePickerView } = useServices().dateTimePicker;
  const colorScheme = useColorScheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = value === null ? 'No date' : formatRelativeDate(value, today);

  function handleSelect(date: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <Button
        label={dateText}
        accessibilityLabel={`${label}: ${dateText}`}
        icon="calendar-outline"
        variant="outlined"
        isCompact
        isFlexible={isFlexible}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePickerView
          mode="date"
          value={parseLocalDate(value ?? today)}
          maximumDate={parseLocalDate(today)}
          colorScheme={colorScheme}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
