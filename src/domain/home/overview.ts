import type { MonthKey } from '../dates';
import type { EventSummary } from '../events/healthEvent';

/** What Home shows from the server. Every sync returns it, so each field must stay small. */
export interface Overview {
  /** Compare `id` with the user's `groupId`, which can change between two syncs. */
  group: { id: string; name: string } | null;
  /** The next event of the resident's municipality or the whole prefecture. */
  nextEvent: EventSummary | null;
  /** The `version` that `listEvents` returns for this month and for the next. */
  eventVersions: Record<MonthKey, string>;
  /** Changes with the resident's notices and messages; null while there are none. */
  noticesRevision: string | null;
  /** The oldest release of the app that may be used. */
  minimumVersion: string | null;
}
