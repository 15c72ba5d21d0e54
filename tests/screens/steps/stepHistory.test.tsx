import { screen } from '@testing-library/react-native';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { addMonths, getYear, toDateKey, toMonthKey } from '../../../src/domain/dates';
import { countElapsedDays, getPeriod, getPeriodKey } from '../../../src/domain/periods';
import { createTestUser } from '../../support/account/testUsers';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { network } from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';
import { storeDailySteps } from '../../support/steps/storedSteps';

/** Launches the app with steps, keyed by day of month, in the month `monthsAgo` months back. */
async function launchWithSteps(monthsAgo, stepsByDay) {
  const phone = await createEstablishedPhone({ seenMilestoneIds: ['firstGoalDay'] });
  const month = addMonths(toMonthKey(phone.getDate()), -monthsAgo);
  for (const [day, steps] of Object.entries(stepsByDay)) {
    await storeDailySteps(phone.server, `${month}-${day}`, steps);
  }
  await launchApp(phone);
  await waitForSync();
}

async function openMonth(monthsAgo) {
  await pressControl('Last 7 days, Step history');
  for (let index = 0; index < monthsAgo; index++) await pressControl('Previous month');
}

it.each([
  ['ring', /^Today: 4,000 of/, 'button'],
  ['chart', /Today 4,000 steps$/, 'img'],
  ['link', 'Last 7 days, Step history', 'button'],
])('opens from the %s with today selected', async (_, label, role) => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 4000 };
  await launchApp(phone);

  await pressControl(label, role);

  await expectText('50% of goal');
});

describe('the previous month', () => {
  beforeEach(async () => {
    await launchWithSteps(1, { 10: 4000, 20: 10_000 });
    await openMonth(1);
  });

  it('states the goal in the calendar legend', async () => {
    await expectText('Goal of 8,000 steps met');
  });

  it('shows the steps, distance, calories and saving of the selected day', async () => {
    await pressControl(/ 10 \w+, 4,000 steps$/, 'radio');

    for (const text of ['4,000', '3.06', '193', '¥244']) await expectText(text);
  });

  it('shows the totals', async () => {
    for (const text of ['14,000', '10.71', '675', '¥854', '1 goal day']) await expectText(text);
  });

  it('is in the 12-month chart with its daily average', () => {
    expect(screen.getByRole('img', { name: /^\w+ \d{4} 7,000 steps$/ })).toBeVisible();
  });

  it('shows the best day', async () => {
    await expectText(/^Best day \(20 \w+\)$/);
  });

  it('labels a goal day for screen readers', () => {
    expect(screen.getByRole('radio', { name: /10,000 steps, Goal met$/ })).toBeVisible();
  });
});

describe('a month that the phone has evicted', () => {
  beforeEach(() => launchWithSteps(13, { 10: 4321 }));

  it('is downloaded', async () => {
    await openMonth(13);

    await expectText(/^Best day \(10 /);
  });

  it('counts in the totals since sign-up without being opened', async () => {
    await openMonth(0);

    await expectText('4,321');
  });

  it('shows an error offline instead of an empty month', async () => {
    network.setConnected(false);

    await openMonth(13);

    await expectText('Could not load this');
  });
});

it('compares the month with residents of the same age band and sex', async () => {
  // No other test or seed creates residents of this cohort.
  const cohort = { birthYear: getYear(toDateKey(Date.now())) - 5, sex: 'other' };
  const phone = await createSignedInPhone(cohort);
  const today = phone.getDate();
  const month = getPeriod('month', today);
  const dayCount = countElapsedDays(month, today);
  for (let index = 0; index < 10; index++) {
    await createTestUser(createTestContext(), {
      ...cohort,
      id: `cohort-member-${index}`,
      lastActiveDate: today,
      stepTotals: { [getPeriodKey(month)]: 1000 * dayCount },
    });
  }
  await handleComputeRankings(createTestContext());
  phone.healthStore.stepsByDate = { [today]: 1500 * dayCount };
  await launchApp(phone);

  await pressControl('Last 7 days, Step history');

  await expectText('You are 500 steps a day above the average.');
});
