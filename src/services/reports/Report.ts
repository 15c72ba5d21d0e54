import type { TFunction } from 'i18next';
import type { Profile } from '../../domain/account/profile';
import type { Threshold } from '../../domain/records/bloodPressure';
import type { RecordPeriod } from '../../domain/records/recordPeriod';
import type { Formatter } from '../../i18n/Formatter';

/** Everything that the report for the doctor is rendered from. */
export interface Report extends RecordPeriod {
  profile: Profile;
  threshold: Threshold;
  t: TFunction;
  formatter: Formatter;
}
