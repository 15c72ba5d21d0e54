import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { MAX_NOTE_LENGTH, RECORD_VALIDATION_CODES } from '../../domain/records/recordSchema';
import type { Bounds } from '../../domain/validation';
import { useValidationMessage } from '../ui/useValidationMessage';

/** Translates the error of the field at `path` in the enclosing form. */
export function useRecordFieldError(path: string, bounds?: Bounds): string | undefined {
  const { t } = useTranslation();
  const { error } = useFormContext().getFieldState(path, useFormState());
  const recordCode = RECORD_VALIDATION_CODES.find((code) => code === error?.message);
  const commonMessage = useValidationMessage(recordCode ? undefined : error, bounds);
  return recordCode
    ? t(`recordValidation.${recordCode}`, { days: MAX_ENTRY_AGE_DAYS, max: MAX_NOTE_LENGTH })
    : commonMessage;
}
