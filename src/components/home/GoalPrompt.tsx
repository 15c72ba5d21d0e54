import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useSaveStepGoal } from '../../hooks/steps/useSaveStepGoal';
import { useGoalSuggestion, useRecentSteps, useStepGoal } from '../../hooks/steps/useStepGoal';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useToast } from '../../hooks/ui/useToast';
import { GOAL_REVIEWED_ON } from '../../services/steps/saveStepGoal';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function GoalPrompt(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useAccount();
  const { showError } = useToast();
  const today = useToday();
  const currentGoal = useStepGoal();
  const averageSteps = useRecentSteps()?.averageSteps;
  const { goal } = useGoalSuggestion();
  const save = useSaveStepGoal();

  return (
    <Banner
      icon={Target}
      color="primary"
      title={t('goalPrompt.title', { goal })}
      message={t('goalPrompt.message', { averageSteps, currentGoal })}
    >
      <Button
        label={t('goalPrompt.accept')}
        isBusy={save.isPending}
        onPress={() => save.mutate(goal)}
      />
      <Button
        variant="secondary"
        label={t('goalPrompt.dismiss')}
        onPress={() => void settings.set(GOAL_REVIEWED_ON, today).catch(showError)}
      />
    </Banner>
  );
}
