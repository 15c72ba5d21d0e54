import { screen, within } from '@testing-library/react-native';
import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import {
  getPagesCollection,
  getRankingsCollection,
} from '../../../functions/src/rankings/rankingDocuments';
import { WeeklyMetrics } from '../../../src/components/home/WeeklyMetrics';
import { DAY_MS, getDayStart, getNextDayStart, listDates } from '../../../src/domain/dates';
import { getPeriod, getPreviousPeriod } from '../../../src/domain/periods';
import { getRankingId } from '../../../src/domain/rankings/ranking';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { network } from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { storeRecord } from '../../support/records/storedRecords';
import { storeDailySteps } from '../../support/steps/storedSteps';

const TITLE = 'Your week in review';
const LAST_WEEK_STEPS = [8000, 9000, 4000, 5000, 4000, 8000, 4000];

function getLastWeek(phone) {
  return getPreviousPeriod(getPeriod('week', phone.getDate()));
}

async function createPhoneWithLastWeek(previousAverageSteps?) {
  const phone = await createEstablishedPhone({
    seenMilestoneIds: ['firstGoalDay'],
    seenStampCount: 2,
  });
  const lastWeek = getLastWeek(phone);
  const dates = listDates(lastWeek);
  await Promise.all(
    dates.map((date, index) => storeDailySteps(phone.server, date, LAST_WEEK_STEPS[index])),
  );
  await handleAwardPoints(phone.server, { dates });
  if (previousAverageSteps !== undefined) {
    await storeDailySteps(phone.server, getPreviousPeriod(lastWeek).endDate, previousAverageSteps);
  }
  return phone;
}

async function launchWithLastWeek(previousAverageSteps?) {
  const phone = await createPhoneWithLastWeek(previousAverageSteps);
  await launchApp(phone);
  await waitForSync();
  return phone;
}

it('shows last week’s average, goal days and points', async () => {
  await launchWithLastWeek();

  for (const text of ['6,000', '3', '+35']) await expectText(text);
});

it('for 3,500 steps a day shows the distance, places and record days, but not 0 goal days', async () => {
  const phone = await createEstablishedPhone();
  const dates = listDates(getLastWeek(phone));
  await Promise.all(dates.map((date) => storeDailySteps(phone.server, date, 3500)));
  for (const date of dates.slice(0, 2)) {
    await storeRecord(phone.server, {
      type: 'weight',
      weightKg: 60,
      recordedAt: getDayStart(date),
    });
  }

  await launchApp(phone);

  await expectText('You passed Sanmi, Ii, Nagato-Misumi.');
  await expectText('18.7');
  const figures = within(screen.UNSAFE_getByType(WeeklyMetrics)).getAllByText(/./);
  expect(figures.map(({ props }) => props.children).join(' ')).toBe(
    '7 days Walked 2 days Kept a record +4 pt Points',
  );
});

it('is replaced by the recovery code prompt on the day after it was first shown', async () => {
  const phone = await createPhoneWithLastWeek();
  phone.clock.setTime(getNextDayStart(getLastWeek(phone).endDate));
  await launchApp(phone);
  await expectText(TITLE);
  await phone.account.refresh();

  phone.clock.advanceTime(DAY_MS);

  await expectText('Protect your records');
});

it.each([
  [5000, 'That is 1,000 more a day than the week before. Well done.'],
  [6050, 'About the same as the week before. You are keeping a steady pace.'],
  [7000, 'The week before was 7,000. Quieter weeks happen, and every step still counts.'],
  [undefined, 'A good start. Keep walking at your own pace.'],
])('after a week that averaged %s says "%s"', async (previousAverageSteps, expected) => {
  await launchWithLastWeek(previousAverageSteps);

  await expectText(expected);
});

it('shows the rank that the ranking job published for last week', async () => {
  const phone = await createPhoneWithLastWeek();
  const { firestore, userId } = phone.server;
  const rankingId = getRankingId({ scope: 'individual', period: getLastWeek(phone) });
  // The job recomputes an ended week only once a day, unless its ranking is missing.
  await firestore.recursiveDelete(getRankingsCollection(firestore).doc(rankingId));
  await handleComputeRankings(phone.server);
  const { docs: pages } = await getPagesCollection(firestore, rankingId).get();
  const ownRow = pages.flatMap((page) => page.data().rows).find((row) => row.targetId === userId);

  await launchApp(phone);

  await expectText(`No. ${ownRow.rank.toLocaleString('en')}`);
});

it('stays dismissed after a restart', async () => {
  const phone = await launchWithLastWeek();
  await pressControl('Dismiss last week’s summary');
  await phone.account.refresh();

  await launchApp(phone);
  await waitForSync();

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('opens from the Monday reminder after a dismissal', async () => {
  const phone = await launchWithLastWeek();
  await pressControl('Dismiss last week’s summary');

  phone.notifications.tapNotification({ type: 'weeklySummary' });

  await expectText('Last week');
  await expectText(TITLE);
  await expectText('Goal met on 3 of 7 days');
});

it('is shown again in the week after a dismissal', async () => {
  const phone = await launchWithLastWeek();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 3000 };
  await phone.account.refresh();
  await pressControl('Dismiss last week’s summary');
  network.setConnected(false);

  phone.clock.advanceTime(7 * DAY_MS);

  await expectText(TITLE);
});

it('is absent in the week of sign-up, even with steps from last week', async () => {
  const phone = await createSignedInPhone();
  await phone.account.steps.saveManualSteps(getLastWeek(phone).endDate, 5000);

  await launchApp(phone);
  await waitForSync();

  expect(screen.queryByText(TITLE)).toBeNull();
});
