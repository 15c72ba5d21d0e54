import type { HealthRecord } from './healthRecord';

export type WeightRecord = HealthRecord & { weightKg: number };

const CM_PER_METRE = 100;

export function isWeightRecord<Value extends HealthRecord>(
  record: Value,
): record is Value & WeightRecord {
  return record.weightKg !== null;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / CM_PER_METRE) ** 2;
}
