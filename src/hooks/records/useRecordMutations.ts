import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { DAILY_POINT_CAP } from '../../domain/points/pointValues';
import type { HealthRecord, RecordType } from '../../domain/records/healthRecord';
import type { RecordFields } from '../../domain/records/recordSchema';
import { deleteRecord, saveRecord } from '../../services/records/recordService';
import { syncSavedRecord, type SaveOutcome } from '../../services/records/saveOutcome';
import { useAccount } from '../account/useAccount';
import { useToast, type Toast } from '../ui/useToast';

function describeEarnedPoints(points: number, deferredPoints: number, t: TFunction): string {
  if (deferredPoints === 0) return t('saveOutcome.earned', { points });
  if (points === 0) return t('saveOutcome.deferred', { deferredPoints });
  return t('saveOutcome.earnedInPart', { points, deferredPoints });
}

/** Returns null when the outcome adds nothing to the "Saved" toast. */
function createOutcomeToast(outcome: SaveOutcome, t: TFunction): Toast | null {
  switch (outcome.status) {
    case 'pending':
      return { tone: 'info', message: t('saveOutcome.pending') };
    case 'failed': {
      const reason = t(`failure.${outcome.reason}`);
      return { tone: 'error', message: t('saveOutcome.failed', { reason }) };
    }
    case 'earned': {
      const message = describeEarnedPoints(outcome.points, outcome.deferredPoints, t);
      return { tone: 'points', message };
    }
    case 'reduced':
      return { tone: 'info', message: t('saveOutcome.reduced', { points: outcome.points }) };
    case 'noPoints': {
      const limits = { cap: DAILY_POINT_CAP, days: MAX_ENTRY_AGE_DAYS };
      return { tone: 'info', message: t(`saveOutcome.${outcome.reason}`, limits) };
    }
    case 'unchanged':
      return null;
  }
}

/** Succeeds once the record is on the phone. A toast reports its points after the upload. */
export function useSaveRecord(
  type: RecordType,
  storedRecord?: HealthRecord,
): UseMutationResult<HealthRecord, unknown, RecordFields> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  // One id per form, so that a double tap saves one record.
  const [id] = useState(() => storedRecord?.id ?? account.platform.createUuid());

  async function reportOutcome(record: HealthRecord): Promise<void> {
    showToast({ tone: 'success', message: t('saveOutcome.saved') });
    const toast = createOutcomeToast(await syncSavedRecord(account, record, storedRecord), t);
    if (toast) showToast(toast);
  }

  return useMutation({
    mutationFn: (fields: RecordFields) => saveRecord(account, { ...fields, id, type }),
    onSuccess: (record) => void reportOutcome(record),
    onError: showError,
  });
}

/** Succeeds once the deletion is on the phone. Its toast offers Undo. */
export function useDeleteRecord(): UseMutationResult<HealthRecord, unknown, HealthRecord> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();

  async function restoreRecord(record: HealthRecord): Promise<void> {
    await saveRecord(account, record);
    await account.sync.syncDueEntries();
  }

  return useMutation({
    mutationFn: (record: HealthRecord) => deleteRecord(account, record),
    onSuccess: (_deletedRecord, record) => {
      const action = {
        label: t('recordDeletion.undo'),
        onPress: () => void restoreRecord(record).catch(showError),
      };
      showToast({ tone: 'success', message: t('recordDeletion.deleted'), action });
      void account.sync.syncDueEntries();
    },
    onError: showError,
  });
}
