import { DAY_MS } from '../../../src/domain/dates';
import { parseJapanTime } from '../parseJapanTime';
import { launchApp, pressControl } from '../phone/screens';
import { createSignedInPhone } from '../phone/TestPhone';
import { setServerClock } from '../server/serverClock';
import { createRankedEntries, publishRankingEntries } from './storedRankings';

let usedWeekCount = 0;

/** Its clock and the server's are at 9:00 on the Wednesday of a week that no other test uses. */
export async function createPhoneInUnusedWeek() {
  const phone = await createSignedInPhone();
  phone.clock.setTime(parseJapanTime('2100-01-06T09:00') + usedWeekCount++ * 7 * DAY_MS);
  setServerClock(phone.clock);
  return phone;
}

/** Row N is named `Walker N` and has rank N. `ownRank` gives that row to the phone's user. */
export function createEntries(phone, rowCount: number, ownRank?: number) {
  const ownFields = { targetId: phone.server.userId, label: 'Haru' };
  return createRankedEntries(rowCount).map((entry, index) =>
    index + 1 === ownRank ? { ...entry, ...ownFields } : entry,
  );
}

export function publishEntries(phone, entries, keyFields = {}) {
  return publishRankingEntries(phone.server, entries, keyFields);
}

export async function openRankingTab(phone) {
  await launchApp(phone);
  await pressControl('Ranking', 'tab');
}
