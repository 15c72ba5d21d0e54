import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NextTierCard } from '../benefits/NextTierCard';
import { CourseCard } from '../course/CourseCard';
import { MilestonePresenter } from '../milestones/MilestonePresenter';
import { RankCard } from '../rankings/RankCard';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Columns } from '../ui/Columns';
import { CommunityRows } from './CommunityRows';
import { HomePrompt, WelcomePrompt } from './HomePrompt';
import { TodayPoints } from './TodayPoints';
import { WeekChartCard } from './WeekChartCard';

/** The part of Home below `TodayCard`. Requires the downloaded history. */
export function HomeCards(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SyncStatusLine />
      <WelcomePrompt />
      <CourseCard />
      <TodayPoints />
      <HomePrompt />
      <WeekChartCard onOpenHistory={() => navigation.navigate('StepHistory')} />
      <Columns>
        <RankCard />
        <NextTierCard />
      </Columns>
      <CommunityRows />
      <MilestonePresenter />
    </>
  );
}
