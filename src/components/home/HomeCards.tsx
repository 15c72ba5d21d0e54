import type { ReactNode } from 'react';
import { STEP_POINT_THRESHOLDS } from '../../domain/points/stepPoints';
import { TodayPoints } from '../points/TodayPoints';
import { SyncStatusLine } from '../SyncStatusLine';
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
    </>
  );
}
