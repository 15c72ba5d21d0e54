import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestedGoal, STEP_GUIDELINE } from '../../domain/progress/stepGoal';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceStatus';
import { Banner } from '../Banner';
import { Button } from '../Button';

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
