import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { DAILY_POINT_CAP } from '../../domain/points/pointValues';
import type { HealthRecord } from '../../domain/records/healthRecord';
import { deleteRecord, saveRecord, saveRecords } from '../../services/records/recordService';
import type { SaveOutcome } from '../../services/records/saveOutcome';
import { useAccount } from '../account/useAccount';
import { useToast, type Toast } from '../ui/useToast';

const LIMITS = { cap: DAILY_POINT_CAP, days: MAX_ENTRY_AGE_DAYS };

function createOutcomeToast(outcome: SaveOutcome, t: TFunction): Toast {
  const reason = outcome.status === 'failed' ? t(`failure.${outcome.reason}`) : undefined;
  const message = t(`saveOutcome.${outcome.status}`, { ...LIMITS, ...outcome, reason });
  if (reason !== undefined) return { tone: 'error', message };
  return { tone: 'deferredPoints' in outcome ? 'points' : 'info', message };
}

/** Succeeds once the records are on the phone. A toast reports their points after the upload. */
export function useSaveRecords(): UseMutationResult<unknown, unknown, HealthRecord[]> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: (records: HealthRecord[]) => saveRecords(account, records),
    onSuccess: (upload) => {
      showToast({ tone: 'success', message: t('saveOutcome.saved') });
      void upload.outcome.then((outcome) => {
        if (outcome.status !== 'saved') showToast(createOutcomeToast(outcome, t));
      });
    },
    onError: showError,
  });
}

/** Succeeds once the deletion is on the phone. Its toast offers Undo, or Retry after a refusal. */
export function useDeleteRecord(): UseMutationResult<unknown, unknown, HealthRecord> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  const retry = { label: t('common.retry'), onPress: () => void account.sync.syncAllEntries() };
  return useMutation({
    mutationFn: (record: HealthRecord) => deleteRecord(account, record),
    onSuccess: (upload, record) => {
      const restoreRecord = (): void => void saveRecord(account, record).catch(showError);
      const undo = { label: t('recordDeletion.undo'), onPress: restoreRecord };
      showToast({ tone: 'success', message: t('recordDeletion.deleted'), action: undo });
      void upload.outcome.then((outcome) => {
        if (outcome.status !== 'failed') return;
        const message = t('recordDeletion.failed', { reason: t(`failure.${outcome.reason}`) });
        showToast({ tone: 'error', message, action: retry });
      });
    },
    onError: showError,
  });
}
