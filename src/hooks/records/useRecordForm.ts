import { useRef, useState } from 'react';
import { useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import type { EpochMs } from '../../domain/dates';
import { calculatePointLoss } from '../../domain/points/recordPoints';
import {
  RECORD_TYPES,
  type HealthRecord,
  type RecordType,
} from '../../domain/records/healthRecord';
import {
  createRecordInput,
  listFilledTypes,
  type RecordInput,
} from '../../domain/records/recordInput';
import {
  createRecordSchema,
  hasValidValues,
  type RecordFields,
} from '../../domain/records/recordSchema';
import { createFormRecords } from '../../services/records/createFormRecords';
import { getRecordPointContext } from '../../services/records/recordPointContext';
import { useAccount } from '../account/useAccount';
import { useSchemaForm } from '../ui/useSchemaForm';
import { useSaveRecords } from './useRecordMutations';
import { useRevalidation } from './useRevalidation';

interface RecordFormOptions {
  selectedType: RecordType;
  /** Called with a hidden type whose error blocks the save. */
  onSelectType?: (type: RecordType) => void;
  /** Presets the time of a new blood pressure. */
  readingTime?: EpochMs | null;
  /** The record to edit. Without it, the form adds records. */
  storedRecord?: HealthRecord;
}

/** An edit that waits for confirmation, because it removes `points`. */
export interface PointLossPrompt {
  points: number;
  onConfirm: () => void;
  onCancel: () => void;
}

interface RecordFormState {
  form: UseFormReturn<RecordInput, unknown, RecordFields>;
  filledTypes: RecordType[];
  /** The filled types that would block the save. */
  invalidTypes: RecordType[];
  isSaving: boolean;
  isSaved: boolean;
  pointLossPrompt: PointLossPrompt | null;
  submitForm: () => void;
}

export function useRecordForm(options: RecordFormOptions): RecordFormState {
  const { selectedType, onSelectType, readingTime, storedRecord } = options;
  const account = useAccount();
  const { platform } = account;
  const save = useSaveRecords();
  const [pointLossPrompt, setPointLossPrompt] = useState<PointLossPrompt | null>(null);
  // Validation is asynchronous, so a second tap can arrive before the button renders as busy.
  const hasStartedSave = useRef(false);

  const schema = createRecordSchema(selectedType, {
    getNow: () => platform.clock.getTime(),
    storedRecordedAt: storedRecord?.recordedAt,
  });
  const form = useSchemaForm(schema, createRecordInput(storedRecord, readingTime));
  const input = useWatch({ control: form.control }) as RecordInput;
  const { errors } = form.formState;
  const filledTypes = listFilledTypes(input);
  useRevalidation(form);

  function saveOnce(records: HealthRecord[]): void {
    setPointLossPrompt(null);
    if (hasStartedSave.current) return;
    hasStartedSave.current = true;
    save.mutate(records, { onError: () => (hasStartedSave.current = false) });
  }

  function saveOrPrompt(fields: RecordFields): void {
    const records = createFormRecords(platform, fields, storedRecord);
    const checkup = records.find(({ type }) => type === 'checkup');
    const points = checkup ? calculatePointLoss(checkup, getRecordPointContext(account)) : 0;
    if (points === 0) return saveOnce(records);
    setPointLossPrompt({
      points,
      onConfirm: () => saveOnce(records),
      onCancel: () => setPointLossPrompt(null),
    });
  }

  function showInvalidType(errors: FieldErrors<RecordInput>): void {
    const invalidType = [selectedType, ...RECORD_TYPES].find((type) => type in errors);
    if (invalidType !== undefined && invalidType !== selectedType) onSelectType?.(invalidType);
  }

  return {
    form,
    filledTypes,
    invalidTypes: filledTypes.filter((type) => type in errors || !hasValidValues(type, input)),
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    pointLossPrompt,
    submitForm: () => void form.handleSubmit(saveOrPrompt, showInvalidType)(),
  };
}
