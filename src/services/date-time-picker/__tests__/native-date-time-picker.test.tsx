import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOW } from '@test/builders/change-context';

import { createNativeDateTimePicker } from '../native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2026-10-01T15:00:00');
const openDialog = DateTimePickerAndroid.open as jest.Mock;

function renderPicker(platform: 'ios' | 'android') {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  const { DateTimePickerView } = createNativeDateTimePicker();
  replacedProperty.restore();
  const props = {
    mode: 'date',
    value: NOW,
    colorScheme: 'light',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  } as const;
  render(<DateTimePickerView {...props} />);
  return { DateTimePickerView, props };
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on iOS', () => {
  it('reports the selection on Done', () => {
    const { props } = renderPicker('ios');

    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('dismisses on Cancel', () => {
    const { props } = renderPicker('ios');

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onDismiss).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  it('does not reopen the dialog on a re-render', () => {
    const { DateTimePickerView, props } = renderPicker('android');

    screen.rerender(<DateTimePickerView {...props} value={new Date()} onSelect={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the selection to the latest onSelect', () => {
    const { DateTimePickerView, props } = renderPicker('android');
    const onSelect = jest.fn();
    screen.rerender(<DateTimePickerView {...props} onSelect={onSelect} />);

    openDialog.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('closes the dialog on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
