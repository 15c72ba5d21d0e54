import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STEP_GUIDELINE } from '../../domain/steps/stepGoal';
import { useGoalSuggestion, useRecentSteps } from '../../hooks/steps/useStepGoal';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface GoalSuggestionProps {
  draftGoal: number;
  onSelect: (goal: number) => void;
}

export function GoalSuggestion({ draftGoal, onSelect }: GoalSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { goal } = useGoalSuggestion();
  const averageSteps = useRecentSteps()?.averageSteps;
  const guideline = t('stepGoal.guideline', STEP_GUIDELINE);
  return (
    <Banner
      icon={Lightbulb}
      color="primary"
      title={t('stepGoal.suggestion', { goal })}
      message={
        averageSteps === undefined
          ? guideline
          : t('stepGoal.averageAndGuideline', { averageSteps, guideline })
      }
    >
      {draftGoal !== goal && (
        <Button
          variant="secondary"
          label={t('stepGoal.useSuggestion', { goal })}
          onPress={() => onSelect(goal)}
        />
      )}
    </Banner>
  );
}
