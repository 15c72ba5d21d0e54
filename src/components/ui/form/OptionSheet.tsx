import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Sheet } from '../Sheet';
import { ChoiceRow } from './ChoiceRow';
import type { Option } from './Option';

/** The number of options shown above the one that the list opens at. */
const LEADING_OPTION_COUNT = 3;

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The option that the list opens at while nothing is selected. */
  initialScrollValue?: Value;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  /** Opens the list at its first option instead of at the selected one. */
  opensAtTop?: boolean;
  onClose: () => void;
}

/** `options` must not shrink while the sheet is open: FlashList can crash when a row is removed. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  initialScrollValue,
  opensAtTop = false,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const targetIndex = options.findIndex((option) => option.value === (value ?? initialScrollValue));
  const initialScrollIndex = opensAtTop ? 0 : targetIndex - LEADING_OPTION_COUNT;
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <FlashList
        data={options}
        keyExtractor={(option) => String(option.value)}
        initialScrollIndex={initialScrollIndex > 0 ? initialScrollIndex : undefined}
        renderItem={({ item: option }) => (
          <ChoiceRow
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
