import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  EMPTY_RECORD_VALUES,
  type HealthRecord,
  type RecordType,
} from '../../domain/records/healthRecord';
import {
  createRecordSchema,
  toRecordInput,
  type RecordFields,
  type RecordInput,
} from '../../domain/records/recordSchema';
import { useSchemaForm } from '../ui/useSchemaForm';
import { useServices } from '../ui/useServices';

/** Holds the fields of every record type, and validates those of `type`. */
export function useRecordForm(
  type: RecordType,
  storedRecord?: HealthRecord,
): UseFormReturn<RecordInput, unknown, RecordFields> {
  const { platform, device } = useServices();
  const { clock } = platform;
  const [openedAt] = useState(() => clock.getTime());
  const storedRecordedAt = storedRecord?.recordedAt;
  const form = useSchemaForm(
    createRecordSchema(type, { getNow: () => clock.getTime(), storedRecordedAt }),
    toRecordInput(storedRecord ?? EMPTY_RECORD_VALUES, storedRecordedAt ?? openedAt),
  );

  // An empty form that was left open overnight must not date the next reading yesterday.
  const { reset } = form;
  const isEmpty = storedRecord === undefined && !form.formState.isDirty;
  useEffect(() => {
    if (!isEmpty) return;
    return device.subscribeToActivation(() =>
      reset(toRecordInput(EMPTY_RECORD_VALUES, clock.getTime()), { keepFieldsRef: true }),
    );
  }, [clock, device, isEmpty, reset]);

  return form;
}
