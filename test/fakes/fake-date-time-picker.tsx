import { fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type {
  DateTimePicker,
  DateTimePickerViewProps,
} from '@/services/date-time-picker/date-time-picker';

const TEST_ID = 'date-time-picker';
const QUERY_OPTIONS = { includeHiddenElements: true };

export class FakeDateTimePicker implements DateTimePicker {
  DateTimePickerView = (props: DateTimePickerViewProps) => <View testID={TEST_ID} {...props} />;

  async selectDate(value: Date) {
    await fireEventAsync(screen.getByTestId(TEST_ID, QUERY_OPTIONS), 'select', value);
  }
}
