import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineDateTimePicker } from './InlineDateTimePicker';

const props = {
  mode: 'time',
  value: 2000,
  language: 'ja',
  colorScheme: 'dark',
  accessibilityLabel: '時刻',
  onChange: jest.fn(),
};

it("shows Japan time in the app's language and theme", () => {
  render(<InlineDateTimePicker {...props} />);

  expect(screen.getByLabelText('時刻').props).toMatchObject({
    date: 2000,
    timeZoneName: 'Asia/Tokyo',
    locale: 'ja',
    themeVariant: 'dark',
  });
});

it('passes the selected time to onChange', () => {
  render(<InlineDateTimePicker {...props} />);

  fireEvent(screen.getByLabelText('時刻'), 'change', { nativeEvent: { timestamp: 2500 } });

  expect(props.onChange).toHaveBeenCalledWith(2500);
});
