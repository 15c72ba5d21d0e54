import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toDateKey, type DateKey } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { useServices } from '../../../hooks/ui/useServices';
import type { DateTimePickerProps } from '../../../platform/views/NativeViews';
import { useTheme } from '../../../theme/Theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimum' | 'maximum' | 'onChange'> & {
    /** The date that is named "Today". Defaults to the date in Japan. */
    today?: DateKey;
  };

/** Edits the date or the time of `value`, in Japan time, with the platform's picker. */
export function DateTimeField({
  label,
  hint,
  error,
  today,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const formatter = useFormatter();
  const { DateTimePicker, dateTimePickerPresentation } = useServices().platform.views;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  const isDate = pickerProps.mode === 'date';
  const isDialog = dateTimePickerPresentation === 'dialog';
  const picker = (
    <DateTimePicker
      {...pickerProps}
      language={formatter.language}
      colorScheme={colorScheme}
      accessibilityLabel={label}
      onChange={(value) => {
        if (isDialog) closePicker();
        onChange(value);
      }}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueText={
          isDate
            ? formatter.formatRelativeDate(toDateKey(pickerProps.value), 'monthDay', today)
            : formatter.formatTime(pickerProps.value)
        }
        icon={isDate ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <Sheet title={label} onClose={closePicker}>
          {picker}
          <Button label={t('common.done')} onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
