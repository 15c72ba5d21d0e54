import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestedGoal, STEP_GUIDELINE } from '../../domain/progress/stepGoal';
import { useUser } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceStatus';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function GoalSuggestion({ onSelect }: { onSelect: (goal: number) => void }): ReactNode {
  const { t } = useTranslation();
  const goal = getSuggestedGoal(useUser().birthYear, useToday());
  return (
    <Banner
      icon={Lightbulb}
      color="primary"
      title={t('stepGoal.suggestion', { goal })}
      message={t('stepGoal.guideline', STEP_GUIDELINE)}
    >
      <Button
        variant="text"
        label={t('stepGoal.useSuggestion', { goal })}
        onPress={() => onSelect(goal)}
      />
    </Banner>
  );
}
