import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { RECORD_VALIDATION_CODES, type RecordInput } from '../../domain/records/recordSchema';
import type { Bounds } from '../../domain/validation';
import { useValidationMessage } from '../ui/useValidationMessage';

/** Translates the error of one field of the enclosing record form. */
export function useRecordFieldError(name: keyof RecordInput, bounds?: Bounds): string | undefined {
  const { t } = useTranslation();
  const error = useFormState<Record<keyof RecordInput, string>>({ name }).errors[name];
  const recordCode = RECORD_VALIDATION_CODES.find((code) => code === error?.message);
  const commonMessage = useValidationMessage(recordCode ? undefined : error, bounds);
  return recordCode
    ? t(`recordValidation.${recordCode}`, { days: MAX_ENTRY_AGE_DAYS })
    : commonMessage;
}
