import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { FieldProps } from './Field';
import { OptionSheet, type OptionListProps } from './OptionSheet';
import { PickerField } from './PickerField';

export function SelectField<Value>({
  label,
  hint,
  error,
  ...listProps
}: FieldProps & OptionListProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueText={listProps.options.find(({ value }) => value === listProps.value)?.label}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={label} onClose={() => setIsOpen(false)} {...listProps} />}
    </>
  );
}
