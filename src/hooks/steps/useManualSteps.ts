import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StepReading } from '../../domain/steps/dailySteps';
import type { Account } from '../../services/account/Account';
import { useAccount } from '../account/useAccount';
import { useToast } from '../ui/useToast';

type ManualDay = Pick<StepReading, 'date' | 'steps'>;

async function saveAndUpload(account: Account, { date, steps }: ManualDay): Promise<void> {
  await account.steps.saveManualSteps(date, steps);
  void account.sync.syncDueEntries();
}

/** Succeeds once the day is stored on the phone. */
export function useSaveManualSteps(): UseMutationResult<void, unknown, ManualDay> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: (day: ManualDay) => saveAndUpload(account, day),
    onSuccess: () => showToast({ tone: 'success', message: t('manualSteps.saved') }),
    onError: showError,
  });
}

/** Succeeds once the removal is stored on the phone. Its toast offers Undo. */
export function useRemoveManualSteps(): UseMutationResult<void, unknown, ManualDay> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: ({ date }: ManualDay) => saveAndUpload(account, { date, steps: 0 }),
    onSuccess: (_result, day) => {
      const action = {
        label: t('manualSteps.undo'),
        onPress: () => void saveAndUpload(account, day).catch(showError),
      };
      showToast({ tone: 'success', message: t('manualSteps.removed'), action });
    },
    onError: showError,
  });
}
