import type { TFunction } from 'i18next';
import {
  formatBloodPressure,
  isAtOrAboveThreshold,
  isBloodPressureRecord,
  type BloodPressure,
  type Threshold,
} from '../domain/records/bloodPressure';
import type { DietItem, HealthRecord } from '../domain/records/healthRecord';

export interface RecordDescription {
  /** The name of the record's type. */
  title: string;
  value: string;
  unit?: string;
  /** `value` followed by `unit`. */
  valueWithUnit: string;
}

export function describeDietItems(dietItems: DietItem[], t: TFunction): string {
  return dietItems.map((item) => t(`dietItems.${item}`)).join(t('records.listSeparator'));
}

function describeValue(record: HealthRecord, t: TFunction): { value: string; unit?: string } {
  const { weightKg, dietItems, checkupKind } = record;
  if (isBloodPressureRecord(record)) {
    return { value: formatBloodPressure(record), unit: t('units.mmHg') };
  }
  if (weightKg !== null) {
    // One decimal place, or two for scales that measure in steps of 50 g.
    return { value: weightKg.toFixed(2).replace(/0$/, ''), unit: t('units.kg') };
  }
  if (dietItems !== null) return { value: describeDietItems(dietItems, t) };
  if (checkupKind !== null) return { value: t(`checkupKinds.${checkupKind}`) };
  return { value: t('records.deletedValue') };
}

export function describeRecord(record: HealthRecord, t: TFunction): RecordDescription {
  const { value, unit } = describeValue(record, t);
  const valueWithUnit = unit === undefined ? value : `${value} ${unit}`;
  return { title: t(`recordTypes.${record.type}`), value, unit, valueWithUnit };
}

/** Appends the word for a high value when `pressure` is at or above `threshold`. */
export function describePressure(
  pressure: BloodPressure,
  threshold: Threshold,
  t: TFunction,
): string {
  const value = formatBloodPressure(pressure);
  return isAtOrAboveThreshold(pressure, threshold) ? `${value}, ${t('records.high')}` : value;
}

/** Names the source of `threshold` before its value. */
export function describeThreshold(threshold: Threshold, t: TFunction): string {
  return t(`thresholds.${threshold.source}`, { value: formatBloodPressure(threshold) });
}

/** Joins `names` as in a sentence. Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[], t: TFunction): string {
  const last = names.at(-1) ?? '';
  const others = names.slice(0, -1).join(t('records.listSeparator'));
  return others === '' ? last : t('records.listEnd', { others, last });
}
