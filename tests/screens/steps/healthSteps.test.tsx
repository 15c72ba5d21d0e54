import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { network, waitForIdleNetwork } from '../../support/phone/network';
import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { readPointEntries } from '../../support/points/readPointEntries';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('Home', () => {
  it.each([
    [{ access: 'notRequested' }, 'Count your steps automatically'],
    [{ access: 'needsInstall' }, 'Health Connect is needed'],
    [{ access: 'unsupported' }, 'This phone can’t share its steps'],
    [{ shouldFailReads: true }, 'Your steps could not be updated'],
    [{ provider: 'healthKit' }, /^In the Health app/],
    [{ provider: 'healthConnect' }, /^Health Connect has no steps yet/],
  ])('explains the health store state %j', async (state, expectedText) => {
    Object.assign(phone.healthStore, state);
    await launchApp(phone);
    await expectText(expectedText);
  });

  it('reads the steps once access is allowed from the banner', async () => {
    phone.healthStore.access = 'notRequested';
    phone.healthStore.stepsByDate = { [phone.getDate()]: 4200 };
    await launchApp(phone);
    await pressControl('Continue');
    await expectText('4,200');
  });

  it.each([
    ['on foreground', () => phone.lifecycle.enterForeground()],
    ['on pull to refresh', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('reads new steps %s', async (_, triggerRead) => {
    await launchApp(phone);
    await screen.findByText('No steps found');
    phone.healthStore.stepsByDate = { [phone.getDate()]: 4200 };

    triggerRead();

    await expectText('4,200');
  });
});

describe('manual entry', () => {
  async function submitSteps(text) {
    await fillField('Steps', text);
    await pressControl('Save');
  }

  beforeEach(async () => {
    await launchApp(phone);
    await pressControl('Enter steps');
  });

  it('uploads "8,200" as 8200 manual steps', async () => {
    await submitSteps('8,200');
    await screen.findByText('Typed in, so no points');
    await waitForIdleNetwork();
    expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200, source: 'manual' }]);
  });

  it('states the total that a second entry replaces', async () => {
    await submitSteps('4200');
    await screen.findByText('Typed in, so no points');
    await pressControl('Enter steps');
    await expectText('Enter the day’s total. It replaces the 4,200 you entered.');
  });

  it('removes a typed day', async () => {
    await submitSteps('4200');
    await screen.findByText('Typed in, so no points');
    await pressControl('Enter steps');

    await pressControl('Remove the 4,200 you entered');

    await expectText('Steps removed');
    expect(screen.queryByText('Typed in, so no points')).toBeNull();
  });

  it('earns no points', async () => {
    await submitSteps('9000');
    await screen.findByText('Typed in, so no points');
    await waitForIdleNetwork();
    expect(await readPointEntries(phone.server)).toEqual([]);
  });

  it.each([
    ['100001', 'Enter a value from 0 to 100,000'],
    ['82.5', 'Enter a whole number'],
    [' ', 'Fill this in'],
  ])('rejects %j beside the field', async (text, expectedMessage) => {
    await submitSteps(text);
    await expectText(expectedMessage);
  });

  it('closes at once while offline', async () => {
    network.setConnected(false);
    await submitSteps('4200');
    await expectText('Offline. 1 entry is saved on this phone.');
  });

  it('uploads on reconnect', async () => {
    network.setConnected(false);
    await submitSteps('4200');
    await screen.findByText('Offline. 1 entry is saved on this phone.');

    network.setConnected(true);
    await waitForSync();

    expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 4200 }]);
  });

  it('keeps the input when storage fails', async () => {
    phone.plainStorage.shouldFailWrite = () => true;
    await submitSteps('4200');
    await screen.findByText(/^Could not save on this phone/);
    expect(screen.getByLabelText('Steps')).toHaveDisplayValue('4200');
  });

  it('asks before discarding the input', async () => {
    await fillField('Steps', '4200');
    await pressControl('Close');
    await expectText('Discard what you entered?');
  });
});
