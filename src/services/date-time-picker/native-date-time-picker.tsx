import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerViewProps } from './date-time-picker';
import { PickerDialog } from './picker-dialog';

// The library's component reopens the dialog, resetting the selection, whenever a callback changes.
function AndroidPickerView(props: DateTimePickerViewProps): null {
  const { mode, value, maximumDate } = props;
  const getInitialOptions = useEffectEvent(() => ({ value, maximumDate }));
  const handleSelect = useEffectEvent(props.onSelect);
  const handleDismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPickerView(props: DateTimePickerViewProps): ReactElement {
  const { mode, value, maximumDate, colorScheme, onSelect, onDismiss } = props;
  const [selection, setSelection] = useState(value);
  return (
    <PickerDialog colorScheme={colorScheme} onCancel={onDismiss} onDone={() => onSelect(selection)}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerDialog>
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return { DateTimePickerView: Platform.OS === 'ios' ? IosPickerView : AndroidPickerView };
}
