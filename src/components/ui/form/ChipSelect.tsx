import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip } from '../Chip';
import { ListGroup } from '../ListGroup';
import { Sheet } from '../Sheet';
import { ChoiceRow } from './ChoiceRow';
import type { Option } from './Option';

interface ChipSelectProps<Value> {
  /** The sheet's title, and the first part of the chip's accessibility label. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the selected one of a few options, and opens a sheet with all of them. */
export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <Chip
        label={selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option.label}
                role="radio"
                label={option.label}
                isChecked={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
