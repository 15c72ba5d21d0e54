import { screen, waitFor } from '@testing-library/react-native';
import { EMULATOR_APP_CONFIG } from '../../../dev/emulators/clientConfig';
import { readUser } from '../../support/account/testUsers';
import { createPhoneSignedUpDaysAgo } from '../../support/course/coursePhone';
import { dropRequests, isFirestoreWrite, network } from '../../support/phone/network';
import { eraseLocalData } from '../../support/phone/reinstallApp';
import {
  expectButton,
  expectText,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';
import { storeDailySteps } from '../../support/steps/storedSteps';

/** The resident starts in Hagi, and each step is 0.765 m. The last count is yesterday's. */
async function launchWithSteps(stepCounts, userFields = {}) {
  const phone = await createPhoneSignedUpDaysAgo(60, {
    seenMilestoneIds: ['firstGoalDay'],
    ...userFields,
  });
  await Promise.all(
    stepCounts.map((steps, index) =>
      storeDailySteps(phone.server, phone.getDate(index - stepCounts.length), steps),
    ),
  );
  await launchApp(phone);
  await waitForSync();
  return phone;
}

async function openStampBook() {
  await pressControl(/^Around Yamaguchi/);
  await pressControl('See all');
}

beforeAll(() =>
  createTestContext()
    .firestore.doc('shops/nagato')
    .set({ name: 'Senzaki Café', municipalityId: '35211', benefitText: 'Free tea' }),
);

it('shows the next waypoint in km and steps, and the next stamp at the resident’s pace', async () => {
  await launchWithSteps([3500, 3500]);

  await pressControl('Around Yamaguchi, Next stamp: Nagato City, Sanmi in 1.2 km');

  await expectText('About 1,500 steps');
  await expectButton(/^Nagato City stamp in 15.6.km, About 6 days at your pace$/);
});

it('shows the distance once when the next waypoint has the stamp', async () => {
  await launchWithSteps([13_000, 13_000]);

  await pressControl(/^Around Yamaguchi/);

  await expectButton(/^Nagato City stamp in 1.1.km, About 1,400 steps\sAbout 1 day at your pace$/);
  expect(screen.queryByText(/^Nagato City in/)).toBeNull();
});

it('summarises the map for screen readers', async () => {
  await launchWithSteps([10_000]);

  await pressControl(/^Around Yamaguchi/);

  const summary =
    'Course map. You started in Hagi City and are between Sanmi and Ii, with 1 of 19 stamps.';
  expect(await screen.findByLabelText(summary)).toBeVisible();
});

it('presents a stamp with a haptic for steps that are typed offline', async () => {
  const phone = await launchWithSteps([27_000]);
  await expectText(/Next stamp: Nagato City/);
  network.setConnected(false);

  await phone.account.steps.saveManualSteps(phone.getDate(), 1000);

  await expectText('You reached Nagato City');
  await waitFor(() => expect(phone.playHaptic.mock.calls).toEqual([['success']]));
});

it('presents several stamps in one dialog, after a milestone', async () => {
  await launchWithSteps([60_000, 60_000], { seenMilestoneIds: [] });

  await pressControl('Carry on');

  await expectText('You reached Shimonoseki City');
  await expectText('You also collected 1 more stamp');
});

it('does not repeat a stamp after the account is restored from the server', async () => {
  const phone = await launchWithSteps([28_000]);
  await pressControl('Close');
  await waitFor(async () => expect((await readUser(phone.server)).seenStampCount).toBe(2));

  await eraseLocalData(phone);
  await launchApp(phone);
  await expectText(/Next stamp: Shimonoseki City/);

  expect(screen.queryByText(/^You reached/)).toBeNull();
});

it('opens a stamp’s text, date and partner shops from the stamp book', async () => {
  const phone = await launchWithSteps([28_000]);
  const [year, , dayOfMonth] = phone.getDate(-1).split('-').map(Number);
  await pressControl('Open stamp book');

  await pressControl('Nagato City, collected');

  await expectText('Motonosumi Shrine');
  await expectText(new RegExp(`^${dayOfMonth} \\w+ ${year}$`));
  await expectText('Senzaki Café');
});

it('starts a second lap after 442 km', async () => {
  await launchWithSteps(Array(6).fill(97_000), { seenStampCount: 19 });
  await expectText('Lap 1 complete');

  await pressControl('Open stamp book');

  await expectButton('Hagi City, Lap 2, collected');
});

it('reopens a milestone from the stamp book', async () => {
  await launchWithSteps([]);
  await openStampBook();

  await pressControl('Your first goal day');

  await expectText('Well done. Every goal day counts, in a row or not.');
});

it('offers a retry when the totals of evicted months are unavailable', async () => {
  const phone = await createPhoneSignedUpDaysAgo(800);
  dropRequests(isFirestoreWrite);
  await launchApp(phone);
  await pressControl('Around Yamaguchi');
  await expectText('Could not load this');
  network.interceptor = null;

  await pressControl('Retry');

  await expectText('Every step brings it closer');
});

it('renders Home without the course when the prefecture files are absent', async () => {
  const replacedProperties = ['course', 'map'].map((key) =>
    jest.replaceProperty(EMULATOR_APP_CONFIG, key, null),
  );
  try {
    await launchApp(await createSignedInPhone());
    await expectText('Start at your own pace.');

    expect(screen.queryByText(/Around Yamaguchi/)).toBeNull();
  } finally {
    for (const property of replacedProperties) property.restore();
  }
});
