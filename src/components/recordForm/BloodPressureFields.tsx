import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isVeryHighBloodPressure, type BloodPressure } from '../../domain/records/bloodPressure';
import {
  isCompleteInteger,
  parseBloodPressure,
  RECORD_BOUNDS,
  type RecordInput,
} from '../../domain/records/recordSchema';
import { useRecordFieldError } from '../../hooks/useRecordFieldError';
import { Columns } from '../Columns';
import { FieldError } from '../form/FieldError';
import { FormTextField } from '../form/FormTextField';
import { TextField } from '../form/TextField';
import { HighPressureAdvice } from '../records/HighPressureAdvice';

const NEXT_FIELD_NAMES = { systolic: 'diastolic', diastolic: 'pulse' } as const;

interface PressureFieldProps {
  name: keyof BloodPressure;
  autoFocus?: boolean;
}

/** Moves the focus to the next field once the value cannot take another digit. */
function PressureField({ name, autoFocus }: PressureFieldProps): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<RecordInput>();
  // The error for a wrong order is on systolic, and a change to either field can resolve it.
  const { field, fieldState } = useController<RecordInput, typeof name>({
    name,
    rules: { deps: 'systolic' },
  });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      label={t(`recordForm.${name}`)}
      suffix={t('units.mmHg')}
      variant="title"
      keyboardType="number-pad"
      autoFocus={autoFocus}
      selectTextOnFocus
      isInvalid={fieldState.invalid}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        if (text.length > value.length && isCompleteInteger(text, RECORD_BOUNDS[name])) {
          setFocus(NEXT_FIELD_NAMES[name]);
        }
      }}
    />
  );
}

/** Spans both columns, so a message about one field names that field. */
function PressureError({ name }: { name: keyof BloodPressure }): ReactNode {
  const { t } = useTranslation();
  const message = useRecordFieldError(name, RECORD_BOUNDS[name]);
  if (message === undefined || message === t('recordValidation.systolicNotAboveDiastolic')) {
    return <FieldError message={message} />;
  }
  const field = t(`recordForm.${name}`);
  return <FieldError message={t('recordForm.fieldError', { field, message })} />;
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
        selectTextOnFocus
      />
      {reading && isVeryHighBloodPressure(reading) && <HighPressureAdvice reading={reading} />}
    </>
  );
}
