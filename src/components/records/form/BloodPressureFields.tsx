import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isVeryHighBloodPressure, type BloodPressure } from '../../../domain/records/bloodPressure';
import {
  isCompleteInteger,
  parseBloodPressure,
  RECORD_BOUNDS,
  type RecordInput,
} from '../../../domain/records/recordSchema';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { useScaledWindowWidth } from '../../../hooks/ui/useScaledWindowWidth';
import { useTheme } from '../../../theme/Theme';
import { Columns } from '../../ui/Columns';
import { FormTextField } from '../../ui/form/FormTextField';
import { TextField } from '../../ui/form/TextField';
import { HighPressureAdvice } from '../HighPressureAdvice';
import { RowError } from './RowError';

const NEXT_FIELD_NAMES = { systolic: 'diastolic', diastolic: 'pulse' } as const;
/** In a narrower window, the unit would clip three digits, unless large text stacks the fields. */
const MIN_WINDOW_WIDTH_FOR_UNIT = 350;

interface PressureFieldProps {
  name: keyof BloodPressure;
  autoFocus?: boolean;
}

/** Moves the focus to the next field, if that is empty, once the value cannot take another digit. */
function PressureField({ name, autoFocus }: PressureFieldProps): ReactNode {
  const { t } = useTranslation();
  const { getValues, setFocus } = useFormContext<RecordInput>();
  const { isLargeText } = useTheme();
  const showsUnit = useScaledWindowWidth() >= MIN_WINDOW_WIDTH_FOR_UNIT || isLargeText;
  // The error for a wrong order is on systolic, and a change to either field can resolve it.
  const { field, fieldState } = useController<RecordInput, typeof name>({
    name,
    rules: { deps: 'systolic' },
  });
  const { ref, value, onChange } = field;

  function changeText(text: string): void {
    onChange(text);
    const nextName = NEXT_FIELD_NAMES[name];
    const isComplete = text.length > value.length && isCompleteInteger(text, RECORD_BOUNDS[name]);
    if (isComplete && getValues(nextName) === '') setFocus(nextName);
  }

  return (
    <TextField
      ref={ref}
      label={t(`recordForm.${name}`)}
      suffix={showsUnit ? t('units.mmHg') : undefined}
      variant="title"
      keyboardType="number-pad"
      autoFocus={autoFocus}
      isInvalid={fieldState.invalid}
      value={value}
      onChangeText={changeText}
    />
  );
}

/** Spans both columns, so a message about one field names that field. */
function PressureError({ name }: { name: keyof BloodPressure }): ReactNode {
  const { t } = useTranslation();
  const message = useRecordFieldError(name, RECORD_BOUNDS[name]);
  const errorCode = useFormState<RecordInput>({ name }).errors[name]?.message;
  if (message === undefined) return null;
  if (errorCode === 'systolicNotAboveDiastolic') return <RowError message={message} />;

  const field = t(`recordForm.${name}`);
  return <RowError message={t('recordForm.fieldError', { field, message })} />;
}

export function BloodPressureFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const { systolic, diastolic } = useWatch<RecordInput>();
  const reading = parseBloodPressure({ systolic, diastolic });
  return (
    <>
      <Columns>
        <PressureField name="systolic" autoFocus={autoFocus} />
        <PressureField name="diastolic" />
      </Columns>
      <PressureError name="systolic" />
      <PressureError name="diastolic" />
      <FormTextField
        name="pulse"
        label={t('recordForm.pulse')}
        bounds={RECORD_BOUNDS.pulse}
        suffix={t('recordForm.pulseUnit')}
        keyboardType="number-pad"
      />
      {reading && isVeryHighBloodPressure(reading) && <HighPressureAdvice reading={reading} />}
    </>
  );
}
