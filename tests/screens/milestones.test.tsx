import { screen, waitFor } from '@testing-library/react-native';
import { seedBenefits } from '../../dev/seed/seedBenefits';
import { DAY_MS } from '../../src/domain/dates';
import { readUser } from '../support/account/testUsers';
import { createEstablishedPhone } from '../support/phone/establishedPhone';
import { network } from '../support/phone/network';
import { eraseLocalData } from '../support/phone/reinstallApp';
import { expectText, launchApp, pressControl } from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';
import { storeRecord } from '../support/records/storedRecords';
import { createTestContext } from '../support/server/contexts';

const FIRST_GOAL_TITLE = 'Your first goal day';

beforeAll(() => seedBenefits(createTestContext()));

function storeReadings(phone, dayCount) {
  return Promise.all(
    Array.from({ length: dayCount }, (_, index) =>
      storeRecord(phone.server, {
        type: 'bp',
        systolic: 128,
        diastolic: 82,
        recordedAt: phone.clock.getTime() - 2 * index * DAY_MS,
      }),
    ),
  );
}

async function launchOnFirstGoalDay() {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8000 };
  await launchApp(phone);
  await expectText(FIRST_GOAL_TITLE);
  return phone;
}

function expectSeenOnServer(phone, expectedIds) {
  return waitFor(async () =>
    expect((await readUser(phone.server)).seenMilestoneIds).toEqual(expectedIds),
  );
}

it('opens the dialog for readings on 7 days that are not consecutive', async () => {
  const phone = await createEstablishedPhone();
  await storeReadings(phone, 7);

  await launchApp(phone);

  await expectText('Blood pressure logged on 7 days');
});

it('opens the benefit card from the dialog of a new tier', async () => {
  await launchApp(await createEstablishedPhone({ pointsBalance: 1000 }));
  await expectText('Silver card unlocked');

  await pressControl('See your card');

  await expectText('Card number');
});

it('dismisses simultaneous milestones with one press', async () => {
  const phone = await createEstablishedPhone({ pointsBalance: 1000 });
  await storeReadings(phone, 7);
  await launchApp(phone);

  await pressControl('Later');

  await expectSeenOnServer(phone, ['tier_bronze', 'tier_silver', 'bloodPressureDays7']);
});

it('ignores a goal day from before sign-up', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate(-1)]: 9000 };

  await launchApp(phone);
  await expectText('Goal met on 1 of 7 days');

  expect(screen.queryByText(FIRST_GOAL_TITLE)).toBeNull();
});

it('defers the dialog until Home is focused', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await pressControl('Menu', 'tab');
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8000 };
  await phone.account.refresh();
  expect(screen.queryByText(FIRST_GOAL_TITLE, { includeHiddenElements: true })).toBeNull();

  await pressControl('Home', 'tab');

  await expectText(FIRST_GOAL_TITLE);
});

it('does not repeat a milestone after the account is restored from the server', async () => {
  const phone = await launchOnFirstGoalDay();
  await pressControl('Carry on');
  await expectSeenOnServer(phone, ['firstGoalDay']);

  await eraseLocalData(phone);
  await launchApp(phone);
  await expectText('Goal met on 1 of 7 days');

  expect(screen.queryByText(FIRST_GOAL_TITLE)).toBeNull();
});

describe('a milestone that is dismissed offline', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnFirstGoalDay();
    network.setConnected(false);
    await pressControl('Carry on');
    await phone.account.refresh();
  });

  it('does not return after a restart', async () => {
    await launchApp(phone);
    await expectText('Goal met on 1 of 7 days');

    expect(screen.queryByText(FIRST_GOAL_TITLE)).toBeNull();
  });

  it('is uploaded on reconnect', async () => {
    network.setConnected(true);

    await expectSeenOnServer(phone, ['firstGoalDay']);
  });
});
