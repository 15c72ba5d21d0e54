import type { ReactNode } from 'react';
import type { ChartType } from '../../domain/records/chartSeries';
import type { HealthRecord, RecordType } from '../../domain/records/healthRecord';
import { BenefitCardScreen } from '../../screens/points/BenefitCardScreen';
import { PointsScreen } from '../../screens/points/PointsScreen';
import { AddRecordScreen } from '../../screens/records/AddRecordScreen';
import { EditRecordScreen } from '../../screens/records/EditRecordScreen';
import { RecordChartScreen } from '../../screens/records/RecordChartScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type RecordParams = {
  AddRecord: { type: RecordType };
  /** A snapshot, because the form stays on screen while it closes after a deletion. */
  EditRecord: { record: HealthRecord };
  RecordChart: { type: ChartType };
  Points: undefined;
  BenefitCard: undefined;
};

export function renderRecordRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="AddRecord" component={AddRecordScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="EditRecord" component={EditRecordScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="RecordChart" component={RecordChartScreen} />
      <Stack.Screen name="Points" component={PointsScreen} />
      <Stack.Screen name="BenefitCard" component={BenefitCardScreen} />
    </>
  );
}
