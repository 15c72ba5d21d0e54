import { useState } from 'react';
import type { RecordType } from '../../domain/records/healthRecord';

type TypeFilter = RecordType | null;

/** The filter clears itself when it would hide one of the `addedTypes` that were just saved. */
export function useRecordTypeFilter(
  addedTypes: RecordType[] | undefined,
): [TypeFilter, (type: TypeFilter) => void] {
  const [typeFilter, setTypeFilter] = useState<TypeFilter>(null);
  const [previousAddedTypes, setPreviousAddedTypes] = useState(addedTypes);
  if (addedTypes !== previousAddedTypes) {
    setPreviousAddedTypes(addedTypes);
    if (addedTypes?.some((type) => type !== typeFilter)) setTypeFilter(null);
  }
  return [typeFilter, setTypeFilter];
}
