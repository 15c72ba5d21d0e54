import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScheduledDeletionBanner } from '../account/ScheduledDeletionBanner';
import { NextTierCard } from '../benefits/NextTierCard';
import { CourseCard } from '../course/CourseCard';
import { MilestonePresenter } from '../milestones/MilestonePresenter';
import { UrgentNoticeBanner } from '../notices/UrgentNoticeBanner';
import { RankCard } from '../rankings/RankCard';
import { SyncBanners } from '../sync/SyncBanners';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Columns } from '../ui/Columns';
import { CommunityRows } from './CommunityRows';
import { HealthBanner } from './HealthBanner';
import { HomePrompt, WelcomePrompt } from './HomePrompt';
import { TodayCard } from './TodayCard';
import { TodayPoints } from './TodayPoints';
import { WeekChartCard } from './WeekChartCard';

export function HomeCards(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ScheduledDeletionBanner />
      <UrgentNoticeBanner />
      <SyncBanners />
      <HealthBanner />
      <TodayCard />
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
