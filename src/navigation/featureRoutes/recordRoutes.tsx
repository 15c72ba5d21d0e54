import type { ReactNode } from 'react';
import type { RecordType } from '../../domain/records/healthRecord';

export type RecordParams = {
  AddRecord: { type: RecordType };
  Points: undefined;
  BenefitCard: undefined;
};

export function renderRecordRoutes(): ReactNode {
  return null;
}
