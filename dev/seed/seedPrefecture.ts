import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { seedBenefits } from './seedBenefits';
import { seedCommunity } from './seedCommunity';
import { seedEvents } from './seedEvents';
import { seedMunicipalities } from './seedMunicipalities';
import { seedResident } from './seedResident';
import { DEMO_RESIDENT_ID } from './testLogins';

/** Fills empty emulators with a demo prefecture whose dates are relative to `context.now`. */
export async function seedPrefecture(context: ServerContext): Promise<void> {
  await seedMunicipalities(context);
  await seedResident(context, { id: DEMO_RESIDENT_ID, historyDayCount: 120 });
  await Promise.all([seedBenefits(context), seedEvents(context), seedCommunity(context)]);
}
