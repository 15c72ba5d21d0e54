import type { DateTimePickerProps } from './NativeViews';

interface PickerDateProps {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: string;
}

export function toPickerDateProps({
  value,
  minimum,
  maximum,
}: DateTimePickerProps): PickerDateProps {
  return {
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    timeZoneName: 'Asia/Tokyo',
  };
}
