import type {
  DateTimePicker,
  DateTimePickerViewProps,
} from '@/services/date-time-picker/date-time-picker';
import { PickerDialog } from '@/services/date-time-picker/picker-dialog';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useRef } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An input labelled "Selected date" or "Selected time", with Cancel and Done. */
function DateTimePickerView(props: DateTimePickerViewProps): ReactElement {
  const { mode, value, maximumDate, colorScheme, onSelect, onDismiss } = props;
  const inputRef = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[mode];

  function submitSelection(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) onSelect(parse(input.value, inputFormat, value));
  }

  return (
    <PickerDialog colorScheme={colorScheme} onCancel={onDismiss} onDone={submitSelection}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={`Selected ${mode}`}
        defaultValue={format(value, inputFormat)}
        max={maximumDate && format(maximumDate, inputFormat)}
        style={{ colorScheme, width: 240, margin: 12, padding: 12, font: '17px system-ui' }}
      />
    </PickerDialog>
  );
}

export function createBrowserDateTimePicker(): DateTimePicker {
  return { DateTimePickerView };
}
