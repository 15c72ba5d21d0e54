import type { TFunction } from 'i18next';
import { getRecordDate } from '../../domain/records/healthRecord';
import { describeRecord } from '../../i18n/describeRecord';
import type { Formatter } from '../../i18n/Formatter';
import type { Entry } from '../../services/storage/localData';

/** Returns every value that is needed to enter the entry again, as the two lines of a row. */
export function describeUnsentEntry(
  { kind, value }: Entry,
  t: TFunction,
  formatter: Formatter,
): { title: string; subtitle: string } {
  if (kind === 'steps') {
    return {
      title: t('units.stepCount', { count: value.steps }),
      subtitle: formatter.formatDate(value.date, 'yearMonthDay'),
    };
  }

  const { title: typeName, valueWithUnit } = describeRecord(value, t);
  const date = formatter.formatDate(getRecordDate(value), 'yearMonthDay');
  const time = value.type === 'checkup' ? null : formatter.formatTime(value.recordedAt);
  const pulse = value.pulse === null ? null : t('records.pulse', { pulse: value.pulse });
  const medication = value.tookMedication ? t('recordForm.tookMedication') : null;
  return {
    title: [valueWithUnit, pulse, medication, value.note].filter(Boolean).join(' · '),
    subtitle: [date, time, typeName].filter(Boolean).join(' · '),
  };
}
