import { randomInt } from 'node:crypto';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { publishRanking, stageRanking } from '../../functions/src/rankings/publishRanking';
import { DAY_MS } from '../../src/domain/dates';
import { getPeriod } from '../../src/domain/periods';
import { rankEntries } from '../../src/domain/rankings/rankEntries';
import { parseJapanTime } from './backend';
import { launchApp, press } from './screens';
import { createSignedInPhone } from './TestPhone';

/** Its clock is at 9:00 in a random future week, whose rankings no other test computes. */
export async function createPhoneInUnusedWeek() {
  const phone = await createSignedInPhone();
  phone.clock.setTime(parseJapanTime('2100-01-06T09:00') + randomInt(300_000) * 7 * DAY_MS);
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
  await press('Ranking', 'tab');
}

function getScrollView() {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => !isHiddenFromAccessibility(view));
}

export function pullToRefreshList() {
  getScrollView().props.refreshControl.props.onRefresh();
}

/** `setupNative.ts` gives every list row a height of 56. */
export function scrollToRow(rowIndex: number) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * 56 },
      contentSize: { width: 390, height: 100_000 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  });
}
