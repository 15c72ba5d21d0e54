import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { toDateKey } from '../../src/domain/dates';
import { seedBenefits } from './seedBenefits';
import { seedCommunity } from './seedCommunity';
import { seedEvents } from './seedEvents';
import { seedMunicipalities } from './seedMunicipalities';
import { seedNotices } from './seedNotices';
import { countSeededStamps, seedResident } from './seedResident';
import { DEMO_RESIDENT_ID } from './testLogins';

const DEMO_HISTORY_DAY_COUNT = 120;

/** Fills empty emulators with a demo prefecture whose dates are relative to `context.now`. */
export async function seedPrefecture(context: ServerContext): Promise<void> {
  await seedMunicipalities(context);
  await seedResident(context, {
    id: DEMO_RESIDENT_ID,
    historyDayCount: DEMO_HISTORY_DAY_COUNT,
    seenStampCount: countSeededStamps(toDateKey(context.now), DEMO_HISTORY_DAY_COUNT),
  });
  await Promise.all([
    seedBenefits(context),
    seedEvents(context),
    seedNotices(context),
    seedCommunity(context),
  ]);
}
