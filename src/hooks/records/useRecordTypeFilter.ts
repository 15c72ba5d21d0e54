import { useEffect, useState } from 'react';
import type { RecordType } from '../../domain/records/healthRecord';
import { useAccount } from '../account/useAccount';

type TypeFilter = RecordType | null;

/** The filter clears itself when it would hide a record that was just saved. */
export function useRecordTypeFilter(): [TypeFilter, (type: TypeFilter) => void] {
  const { localStore } = useAccount();
  const [typeFilter, setTypeFilter] = useState<TypeFilter>(null);

  useEffect(
    () =>
      localStore.store.subscribe(({ outbox }, previous) => {
        const savedEntry = outbox.length > previous.outbox.length ? outbox.at(-1) : undefined;
        if (savedEntry?.kind === 'record' && savedEntry.value.type !== typeFilter) {
          setTypeFilter(null);
        }
      }),
    [localStore, typeFilter],
  );
  return [typeFilter, setTypeFilter];
}
