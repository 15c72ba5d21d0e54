import { publishRanking, stageRanking } from '../../../functions/src/rankings/publishRanking';
import { DAY_MS } from '../../../src/domain/dates';
import { getPeriod } from '../../../src/domain/periods';
import { rankEntries } from '../../../src/domain/rankings/rankEntries';
import { parseJapanTime } from '../parseJapanTime';
import { launchApp, pressControl } from '../phone/screens';
import { createSignedInPhone } from '../phone/TestPhone';

let usedWeekCount = 0;

/** Its clock is at 9:00 on the Wednesday of a future week that no other test in the file uses. */
export async function createPhoneInUnusedWeek() {
  const phone = await createSignedInPhone();
  phone.clock.setTime(parseJapanTime('2100-01-06T09:00') + usedWeekCount++ * 7 * DAY_MS);
  return phone;
}

/** Row N is named `Walker N` and has rank N. `ownRank` gives that row to the phone's user. */
export function createEntries(phone, rowCount: number, ownRank?: number) {
  return Array.from({ length: rowCount }, (_, index) => ({
    targetId: index + 1 === ownRank ? phone.server.userId : `walker-${index + 1}`,
    label: index + 1 === ownRank ? 'Haru' : `Walker ${index + 1}`,
    avgSteps: 20_000 - 12 * index,
  }));
}

export async function publishEntries(phone, entries, keyFields = {}) {
  const context = { ...phone.server, now: phone.clock.getTime() };
  const key = { scope: 'individual', period: getPeriod('week', phone.getDate()), ...keyFields };
  const ranking = { rows: rankEntries(entries), cohortAverages: {} };
  await publishRanking(context.firestore, await stageRanking(context, key, ranking));
}

export async function openRankingTab(phone) {
  await launchApp(phone);
  await pressControl('Ranking', 'tab');
}
