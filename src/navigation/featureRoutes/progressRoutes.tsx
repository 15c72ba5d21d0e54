import type { ReactNode } from 'react';
import type { ChartDayCount } from '../../domain/records/chartSeries';
import { DataExportScreen } from '../../screens/progress/DataExportScreen';
import { DoctorReportScreen } from '../../screens/progress/DoctorReportScreen';
import { StepGoalScreen } from '../../screens/progress/StepGoalScreen';
import { StepHistoryScreen } from '../../screens/progress/StepHistoryScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type ProgressParams = {
  StepGoal: undefined;
  StepHistory: undefined;
  DoctorReport: { dayCount: ChartDayCount };
  DataExport: undefined;
};

export function renderProgressRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="StepGoal" component={StepGoalScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="StepHistory" component={StepHistoryScreen} />
      <Stack.Screen name="DoctorReport" component={DoctorReportScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
    </>
  );
}
