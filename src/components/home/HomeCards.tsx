import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { NextTierCard } from '../benefits/NextTierCard';
import { MilestonePresenter } from '../milestones/MilestonePresenter';
import { RankCard } from '../rankings/RankCard';
import { SyncBanners } from '../sync/SyncBanners';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Columns } from '../ui/Columns';
import { CommunityRows } from './CommunityRows';
import { HealthBanner } from './HealthBanner';
import { HomePrompt } from './HomePrompt';
import { TodayCard } from './TodayCard';
import { TodayPoints } from './TodayPoints';
import { WeekChartCard } from './WeekChartCard';

export function HomeCards(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SyncBanners />
      <HealthBanner />
      <TodayCard />
      <SyncStatusLine />
      <HomePrompt />
      <TodayPoints />
      <WeekChartCard
        goal={useStepGoal()}
        onOpenHistory={() => navigation.navigate('StepHistory')}
      />
      <Columns>
        <RankCard />
        <NextTierCard />
      </Columns>
      <CommunityRows />
      <MilestonePresenter />
    </>
  );
}
