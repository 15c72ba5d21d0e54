import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from './NativeViews';
import { toPickerDateProps } from './pickerDateProps';

/**
 * The Android dialog. It uses the imperative API because the library's component resets the
 * dialog's selection whenever a callback prop changes identity.
 */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onChange, onDismiss } = props;
  const getDateProps = useEffectEvent(() => toPickerDateProps(props));
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateProps(),
      mode,
      onValueChange: (_event, date) => handleChange(date.getTime()),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
