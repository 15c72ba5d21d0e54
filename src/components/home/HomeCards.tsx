import type { ReactNode } from 'react';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { Columns } from '../Columns';
import { NextTierCard } from '../points/NextTierCard';
import { TodayPoints } from '../points/TodayPoints';
import { RankCard } from '../rankings/RankCard';
import { SyncStatusLine } from '../SyncStatusLine';
import { RecoveryCodeSuggestion } from '../transfer/RecoveryCodeSuggestion';
import { HealthBanner } from './HealthBanner';
import { TodayCard } from './TodayCard';
import { WeekChartCard } from './WeekChartCard';

export function HomeCards(): ReactNode {
  const goal = STEP_POINT_THRESHOLDS[1].minSteps;
  return (
    <>
      <HealthBanner />
      <TodayCard goal={goal} />
      <SyncStatusLine />
      <TodayPoints />
      <WeekChartCard goal={goal} />
      <Columns>
        <RankCard />
        <NextTierCard />
      </Columns>
      <RecoveryCodeSuggestion />
    </>
  );
}
