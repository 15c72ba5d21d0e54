import type { TFunction } from 'i18next';
import type { Profile } from '../../domain/account/profile';
import type { DateRange } from '../../domain/dates';
import type { ReportDay } from '../../domain/reports/reportDays';
import type { Formatter } from '../../i18n/Formatter';

/** Everything that the report for the doctor is rendered from. */
export interface Report {
  profile: Profile;
  range: DateRange;
  days: ReportDay[];
  t: TFunction;
  formatter: Formatter;
}
