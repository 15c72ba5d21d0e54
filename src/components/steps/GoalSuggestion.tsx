import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestedGoal, STEP_GUIDELINE } from '../../domain/steps/stepGoal';
import { useUser } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface GoalSuggestionProps {
  draftGoal: number;
  onSelect: (goal: number) => void;
}

export function GoalSuggestion({ draftGoal, onSelect }: GoalSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const goal = getSuggestedGoal(useUser().birthYear, useToday());
  return (
    <Banner
      icon={Lightbulb}
      color="primary"
      title={t('stepGoal.suggestion', { goal })}
      message={t('stepGoal.guideline', STEP_GUIDELINE)}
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
