import type { ReactNode } from 'react';
import { getDayStart, toDateKey } from '../../../src/domain/dates';
import type { DateTimePickerProps } from '../../../src/platform/views/NativeViews';

export function BrowserDateTimePicker({
  mode,
  value,
  minimum,
  maximum,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const date = toDateKey(value);
  const elapsedMs = value - getDayStart(date);
  const isDate = mode === 'date';

  function handleChange(input: HTMLInputElement): void {
    if (input.value === '') return;
    onChange(
      isDate ? getDayStart(input.value) + elapsedMs : getDayStart(date) + input.valueAsNumber,
    );
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={isDate ? date : new Date(elapsedMs).toISOString().slice(11, 16)}
      min={isDate && minimum !== undefined ? toDateKey(minimum) : undefined}
      max={isDate && maximum !== undefined ? toDateKey(maximum) : undefined}
      onChange={({ target }) => handleChange(target)}
      style={{ colorScheme, fontSize: 22, padding: 16, borderRadius: 12, border: 0 }}
    />
  );
}
