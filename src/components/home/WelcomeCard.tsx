import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTrailingRange, toDateKey } from '../../domain/dates';
import { sumPoints } from '../../domain/points/pointEntry';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { listRemindedDayParts } from '../../domain/reminders/reminderPreferences';
import { STEP_GOAL_INCREMENT } from '../../domain/steps/stepGoal';
import { HEALTH_READ_DAY_COUNT } from '../../domain/steps/stepImport';
import { useUser } from '../../hooks/account/useAccount';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useHealthStatus } from '../../hooks/steps/useHealthStatus';
import { useGoalSuggestion } from '../../hooks/steps/useStepGoal';
import { usePointEntries } from '../../hooks/sync/useLocalData';
import { GoalMenuRow } from '../steps/GoalMenuRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { WelcomeHeading } from './WelcomeHeading';

/** Explains the points for the days that the first health read imports. */
function InitialPointsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const range = getTrailingRange(toDateKey(useUser().createdAt), HEALTH_READ_DAY_COUNT);
  const points = sumPoints(usePointEntries(range).filter(({ reason }) => reason === 'steps'));
  return (
    <ListRow
      leading={<IconTile icon={Coins} color="points" />}
      title={points > 0 ? t('welcomeCard.points', { points }) : t('welcomeCard.noPoints')}
      subtitle={
        points > 0
          ? t('welcomeCard.pointsDetail')
          : t('welcomeCard.noPointsDetail', STEP_POINT_THRESHOLDS[0])
      }
      onPress={() => navigation.navigate('Points')}
    />
  );
}

function SuggestedGoalRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { goal, basis } = useGoalSuggestion();
  return (
    <ListRow
      leading={<IconTile icon={Target} color="primary" />}
      title={t('welcomeCard.goal', { goal })}
      subtitle={t(`welcomeCard.goalBases.${basis}`, { steps: STEP_GOAL_INCREMENT })}
      onPress={() => navigation.navigate('StepGoal')}
    />
  );
}

function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = listRemindedDayParts(useReminders().preferences).length > 0;
  return (
    <ListRow
      leading={<IconTile icon={Bell} color="bloodPressure" />}
      title={t('welcomeCard.reminder')}
      subtitle={t(isEnabled ? 'welcomeCard.reminderOn' : 'welcomeCard.reminderOff')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function WelcomeCard(): ReactNode {
  const hasChosenGoal = useUser().dailyStepGoal !== null;
  const canEarnStepPoints = useHealthStatus() !== 'unsupported';
  return (
    <ListGroup>
      <WelcomeHeading />
      {canEarnStepPoints && <InitialPointsRow />}
      {hasChosenGoal ? <GoalMenuRow /> : <SuggestedGoalRow />}
      <ReminderRow />
    </ListGroup>
  );
}
