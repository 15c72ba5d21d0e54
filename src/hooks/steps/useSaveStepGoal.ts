import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveStepGoal } from '../../services/steps/saveStepGoal';
import { useAccount } from '../account/useAccount';
import { useToast } from '../ui/useToast';

export function useSaveStepGoal(): UseMutationResult<void, unknown, number> {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: (goal: number) => saveStepGoal(account, goal),
    onSuccess: () => showToast({ tone: 'success', message: t('stepGoal.saved') }),
    onError: showError,
  });
}
