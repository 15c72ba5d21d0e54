import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../hooks/useAccount';
import { useStepGoal } from '../../hooks/useStepGoal';
import { Columns } from '../Columns';
import { GoalMenuRow } from '../goal/GoalMenuRow';
import { ListGroup } from '../ListGroup';
import { MilestonePresenter } from '../milestones/MilestonePresenter';
import { NextTierCard } from '../points/NextTierCard';
import { TodayPoints } from '../points/TodayPoints';
import { RankCard } from '../rankings/RankCard';
import { SyncStatusLine } from '../SyncStatusLine';
import { RecoveryCodeSuggestion } from '../transfer/RecoveryCodeSuggestion';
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
