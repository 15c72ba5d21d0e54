import type { TFunction } from 'i18next';
import type { DateRange } from '../../domain/dates';
import type { Profile } from '../../domain/profile';
import type { NotebookDay } from '../../domain/report/notebook';
import type { Formatter } from '../../i18n/Formatter';

/** Everything that the report for the doctor is rendered from. */
export interface Report {
  profile: Profile;
  range: DateRange;
  days: NotebookDay[];
  t: TFunction;
  formatter: Formatter;
}
