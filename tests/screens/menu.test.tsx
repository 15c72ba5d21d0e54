import { screen, waitFor } from '@testing-library/react-native';
import { readUser } from '../support/account/testUsers';
import { openMenuRow } from '../support/menu/openMenuRow';
import { network } from '../support/phone/network';
import { expectText, fillField, pressControl } from '../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../support/phone/TestPhone';
import { readDailySteps } from '../support/steps/storedSteps';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 4000 };
});

describe('Profile', () => {
  beforeEach(() => openMenuRow(phone, /^Haru, Profile/));

  it('shows the saved municipality on the Menu', async () => {
    await pressControl(/^Municipality/);
    await pressControl('Ube City', 'radio');
    await pressControl('Save');
    await expectText('Profile · Ube City');
  });

  it('shows the initial of the saved nickname on the Menu', async () => {
    await fillField('Nickname', 'kikuno');
    await pressControl('Save');
    expect(await screen.findByText('K', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('stores the changes on the server', async () => {
    await fillField('Nickname', ' Kikuno ');
    await fillField('Height', '１６０．５');
    await pressControl('Save');
    await expectText('Profile saved');
    expect(await readUser(phone.server)).toMatchObject({ nickname: 'Kikuno', heightCm: 160.5 });
  });

  it('recalculates the distance after a height change', async () => {
    await fillField('Height', '160');
    await pressControl('Save');
    await waitFor(async () => {
      expect(await readDailySteps(phone.server)).toMatchObject([{ distanceKm: 2.88 }]);
    });
  });

  it('rejects a 1-character nickname', async () => {
    await fillField('Nickname', 'K');
    await pressControl('Save');
    await expectText('Use 2 to 12 characters');
  });

  it('keeps the stored profile when the save fails', async () => {
    network.setConnected(false);
    await fillField('Nickname', 'Kikuno');
    await pressControl('Save');
    await expectText(/^Could not connect/);
    expect(phone.account.user.get().nickname).toBe('Haru');
  });

  it('asks before discarding an edit', async () => {
    await fillField('Nickname', 'Kikuno');
    await pressControl('Back');
    await expectText('Discard what you entered?');
  });
});

it('passes the chosen theme to platform.setColorScheme', async () => {
  await openMenuRow(phone, /^Display/);
  await pressControl('Light', 'radio');
  await waitFor(() => expect(phone.setColorScheme.mock.calls).toEqual([['dark'], ['light']]));
});

it('opens the address of a citation from Sources', async () => {
  await openMenuRow(phone, 'Sources');
  await expectText(/^A home average of 135\/85 mmHg/);
  await pressControl(/^e-Health Net: BMI/);
  expect(phone.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:.*mhlw\.go\.jp/));
});

describe('Help', () => {
  beforeEach(() => openMenuRow(phone, /^Help$/));

  it.each([
    [/^How points work/, 'Up to 30 pt a day'],
    [/^How rankings work/, /more than 100,000 steps/],
    [/^If steps are missing/, /last 7 days, and once a day up to 30/],
    [/^Changing phones/, /Within 7 days/],
    [/^Your account and data/, /waits 14 days/],
    [/^The yen estimate/, /¥0\.061 a step\. 10,000 steps come to ¥610/],
  ])('states the figures of %s', async (topic, expectedText) => {
    await pressControl(topic);
    await expectText(expectedText);
  });

  it.each([
    ['healthKit', 'Check Apple Health'],
    ['healthConnect', 'Check Health Connect'],
  ] as const)(
    'gives only the instructions for %s on a phone that uses it',
    async (provider, heading) => {
      phone.healthStore.provider = provider;
      await pressControl(/^If steps are missing/);
      expect(await screen.findByText(/^Check (Apple Health|Health Connect)$/)).toHaveTextContent(
        heading,
      );
    },
  );

  it('opens an email to the configured address', async () => {
    await pressControl('Write an email');
    expect(phone.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(`mailto:${phone.services.config.contactEmail}?subject=`),
    );
  });
});
