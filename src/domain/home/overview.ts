import type { ContestOverview } from '../contests/contestStatus';
import type { DateKey, MonthKey } from '../dates';
import type { EventSummary } from '../events/healthEvent';
import type { RankPosition } from '../rankings/ranking';

/** What Home shows from the server. Every sync returns it, so each field must stay small. */
export interface Overview {
  /** Compare `id` with the user's `groupId`, which can change between two syncs. */
  group: { id: string; name: string } | null;
  /** The resident's rank in this week and the last, by start date. Null means no row. */
  weekRanks: Record<DateKey, RankPosition | null>;
  contest: ContestOverview | null;
  /** The next event of the resident's municipality or the whole prefecture. */
  nextEvent: EventSummary | null;
  /** The `version` that `listEvents` returns for this month and for the next. */
  eventVersions: Record<MonthKey, string>;
  /** Changes with the resident's notices and messages; null while there are none. */
  noticesRevision: string | null;
  /** The oldest release of the app that may be used. */
  minimumVersion: string | null;
}
