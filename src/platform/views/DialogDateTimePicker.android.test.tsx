import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogDateTimePicker } from './DialogDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = { mode: 'date', value: 2000, onChange: jest.fn(), onDismiss: jest.fn() };

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('opens the dialog in Japan time when it mounts', () => {
  render(<DialogDateTimePicker {...props} minimum={1000} maximum={3000} />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: new Date(2000),
    minimumDate: new Date(1000),
    maximumDate: new Date(3000),
    timeZoneName: 'Asia/Tokyo',
  });
});

it('does not reopen the dialog when a callback changes', () => {
  render(<DialogDateTimePicker {...props} />);

  screen.rerender(<DialogDateTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the confirmed time to the latest onChange', () => {
  const onChange = jest.fn();
  render(<DialogDateTimePicker {...props} />);
  screen.rerender(<DialogDateTimePicker {...props} onChange={onChange} />);

  getDialogOptions().onValueChange({ nativeEvent: { timestamp: 2500 } }, new Date(2500));

  expect(onChange).toHaveBeenCalledWith(2500);
});

it('calls onDismiss when the dialog is cancelled', () => {
  render(<DialogDateTimePicker {...props} />);

  getDialogOptions().onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when it unmounts', () => {
  render(<DialogDateTimePicker {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
