import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from './NativeViews';
import { toPickerDateProps } from './pickerDateProps';

/** The iOS wheel picker. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, language, colorScheme, accessibilityLabel, onChange } = props;
  return (
    <DateTimePicker
      {...toPickerDateProps(props)}
      mode={mode}
      display="spinner"
      locale={language}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
