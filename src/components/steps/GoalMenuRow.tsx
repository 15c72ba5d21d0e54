import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function GoalMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isChosen = useUser().dailyStepGoal !== null;
  const goal = useStepGoal();
  return (
    <ListRow
      leading={<IconTile icon={Target} color="primary" />}
      title={t('stepGoal.title')}
      subtitle={
        isChosen ? t('units.stepCount', { count: goal }) : t('stepGoal.notChosen', { goal })
      }
      onPress={() => navigation.navigate('StepGoal')}
    />
  );
}
