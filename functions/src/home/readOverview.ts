import { error as logError } from 'firebase-functions/logger';
import type { Overview } from '../../../src/domain/home/overview';
import { readMinimumVersion } from '../account/readMinimumVersion';
import { readContestOverview } from '../contests/listContests';
import { readEventVersions, readNextEvent } from '../events/eventOverview';
import { readGroupOverview } from '../groups/readGroupOverview';
import { readNoticesRevision } from '../notices/listNotices';
import { readWeekRanks } from '../rankings/rankOverview';
import type { OwnerContext } from '../runtime/callable';

type OverviewReaders = {
  [Field in keyof Overview]: (context: OwnerContext) => Promise<Overview[Field]>;
};

/** Each reader runs at every sync, so it must cache whatever residents have in common. */
const OVERVIEW_READERS: OverviewReaders = {
  group: readGroupOverview,
  minimumVersion: readMinimumVersion,
  weekRanks: readWeekRanks,
  contest: readContestOverview,
  nextEvent: readNextEvent,
  eventVersions: readEventVersions,
  noticesRevision: readNoticesRevision,
};

/** Omits the field of a reader that fails. The phone then keeps its previous value. */
export async function readOverview(context: OwnerContext): Promise<Partial<Overview>> {
  const reads = Object.entries(OVERVIEW_READERS).map(async ([field, readField]) => {
    try {
      return { [field]: await readField(context) };
    } catch (error) {
      logError('overview_read_failed', error, { field });
      return {};
    }
  });
  return Object.assign({}, ...(await Promise.all(reads)));
}
