import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  isCompleteInteger,
  isSwappedPressure,
  READING_BOUNDS,
  type PressureInput,
} from '../../../domain/records/pressureSchema';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { useTheme } from '../../../theme/Theme';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { TextField } from '../../ui/form/TextField';
import { RowError } from './RowError';

type FieldName = keyof typeof READING_BOUNDS;

interface PressureFieldsProps {
  /** The path, in the enclosing form, of the object that has the fields `names`. */
  path: string;
  names: readonly FieldName[];
  /** The paths of all the form's number fields, in the order that the focus takes. */
  focusOrder: string[];
  /** Precedes each field's label for screen readers. */
  labelPrefix?: string;
  /** Set it when column headings label the fields. Large text stacks them with their labels. */
  hasColumnHeadings?: boolean;
  autoFocus?: boolean;
}

interface NumberFieldProps extends PressureFieldsProps {
  name: FieldName;
  /** Marks the field before a submit, as the error below it is shown. */
  isSwapped: boolean;
}

/** A complete value moves the focus to the next field, and Backspace in an empty one moves it back. */
function NumberField(props: NumberFieldProps): ReactNode {
  const { name, focusOrder, labelPrefix, hasColumnHeadings = false, autoFocus = false } = props;
  const { t } = useTranslation();
  const { getValues, setFocus } = useFormContext();
  const { isLargeText } = useTheme();
  const path = `${props.path}.${name}`;
  const { field, fieldState } = useController<Record<string, string>>({ name: path });
  const { ref, value, onChange } = field;
  const index = focusOrder.indexOf(path);
  const previousPath = focusOrder[index - 1];
  const nextPath = focusOrder[index + 1];

  function changeText(text: string): void {
    onChange(text);
    if (text.length <= value.length || !isCompleteInteger(text, READING_BOUNDS[name])) return;
    if (nextPath === undefined) Keyboard.dismiss();
    else if (getValues(nextPath) === '') setFocus(nextPath);
  }

  const label = t(`recordForm.${name}`);
  const unit = t(name === 'pulse' ? 'recordForm.pulseUnit' : 'units.mmHg');
  return (
    <TextField
      ref={ref}
      label={label}
      aria-label={labelPrefix ? `${labelPrefix}, ${label}` : label}
      isTableCell={hasColumnHeadings && !isLargeText}
      suffix={isLargeText ? unit : undefined}
      variant="title"
      keyboardType="number-pad"
      autoFocus={autoFocus && index === 0}
      isInvalid={fieldState.invalid || props.isSwapped}
      value={value}
      onChangeText={changeText}
      onKeyPress={({ nativeEvent }) => {
        if (nativeEvent.key === 'Backspace' && value === '' && previousPath) setFocus(previousPath);
      }}
    />
  );
}

/** Spans all columns, so a message about one field names that field. */
function NumberError({ path, name }: { path: string; name: FieldName }): ReactNode {
  const { t } = useTranslation();
  const message = useRecordFieldError(`${path}.${name}`, READING_BOUNDS[name]);
  if (message === undefined) return null;
  if (message === t('recordValidation.systolicNotAboveDiastolic'))
    return <RowError message={message} />;
  return (
    <RowError message={t('recordForm.fieldError', { field: t(`recordForm.${name}`), message })} />
  );
}

/** The number fields of one blood pressure, their errors, and a button for swapped values. */
export function PressureFields(props: PressureFieldsProps): ReactNode {
  const { path, names } = props;
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { systolic, diastolic } = useWatch({ name: path }) as PressureInput;
  const isSwapped = isSwappedPressure({ systolic, diastolic });

  function swapValues(): void {
    setValue(`${path}.systolic`, diastolic, { shouldDirty: true });
    setValue(`${path}.diastolic`, systolic, { shouldDirty: true });
  }

  return (
    <>
      <Columns>
        {names.map((name) => (
          <NumberField
            key={name}
            name={name}
            isSwapped={isSwapped && name !== 'pulse'}
            {...props}
          />
        ))}
      </Columns>
      {isSwapped ? (
        <RowError message={t('recordValidation.systolicNotAboveDiastolic')}>
          <Button
            variant="secondary"
            icon={ArrowLeftRight}
            label={t('recordForm.swap', { value: `${diastolic}/${systolic}` })}
            onPress={swapValues}
          />
        </RowError>
      ) : (
        names.map((name) => <NumberError key={name} path={path} name={name} />)
      )}
    </>
  );
}
