import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../hooks/account/useAccount';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { NextTierCard } from '../benefits/NextTierCard';
import { MilestonePresenter } from '../milestones/MilestonePresenter';
import { TodayPoints } from '../points/TodayPoints';
import { RankCard } from '../rankings/RankCard';
import { GoalMenuRow } from '../steps/GoalMenuRow';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { RecoveryCodeSuggestion } from '../transfer/RecoveryCodeSuggestion';
import { Columns } from '../ui/Columns';
import { ListGroup } from '../ui/ListGroup';
import { HealthBanner } from './HealthBanner';
import { TodayCard } from './TodayCard';
import { WeekChartCard } from './WeekChartCard';
import { WeeklySummary } from './WeeklySummary';

export function HomeCards(): ReactNode {
  const navigation = useNavigation();
  const hasChosenGoal = useUser().dailyStepGoal !== null;
  const goal = useStepGoal();
  return (
    <>
      <HealthBanner />
      <TodayCard goal={goal} />
      <SyncStatusLine />
      <TodayPoints />
      <WeeklySummary goal={goal} />
      <RecoveryCodeSuggestion />
      <WeekChartCard goal={goal} onOpenHistory={() => navigation.navigate('StepHistory')} />
      <Columns>
        <RankCard />
        <NextTierCard />
      </Columns>
      {!hasChosenGoal && (
        <ListGroup>
          <GoalMenuRow />
        </ListGroup>
      )}
      <MilestonePresenter />
    </>
  );
}
