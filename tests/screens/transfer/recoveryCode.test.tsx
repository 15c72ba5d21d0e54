import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { DAY_MS } from '../../../src/domain/dates';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { enterWrongPins, issueTestCode } from '../../support/transfer/transferCodes';
import {
  issueCodeOnScreen,
  openRestoreScreen,
  submitCredentials,
} from '../../support/transfer/transferScreens';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function setAccountAge(dayCount: number) {
  const { firestore, userId } = phone.server;
  const createdAt = Timestamp.fromMillis(phone.clock.getTime() - dayCount * DAY_MS);
  return getUserRef(firestore, userId).update({ createdAt });
}

async function launchWithAccountAge(dayCount: number) {
  await setAccountAge(dayCount);
  await launchApp(phone);
  await waitForSync();
}

describe('a new recovery code', () => {
  let code: string;

  beforeEach(async () => {
    await openMenuRow(phone, /^Recovery code/);
    code = await issueCodeOnScreen();
  });

  it('can be shared', async () => {
    await pressControl(/^Share$/);
    expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(code));
  });

  it('stays on screen when the prompt after Back is declined', async () => {
    await pressControl(/^Back$/);
    await pressControl('Back to the code');
    await expectText(code);
  });

  it('closes when the prompt after Back is confirmed', async () => {
    await pressControl(/^Back$/);
    await pressControl('Leave this screen');
    expect(await screen.findByRole('tab', { name: 'Menu' })).toBeVisible();
  });
});

describe('the Recovery code screen', () => {
  it('says how long the existing code works', async () => {
    await issueTestCode(phone.server, 'recovery');
    await openMenuRow(phone, /^Recovery code/);
    await expectText(/The earlier code works until you confirm/);
  });
});

describe('the suggestion on Home', () => {
  it('is absent after 6 days', async () => {
    await launchWithAccountAge(6);
    expect(screen.queryByText('Protect your records')).toBeNull();
  });

  it('appears after 7 days', async () => {
    await launchWithAccountAge(7);
    await expectText('Protect your records');
  });

  it('stays dismissed after a restart', async () => {
    await launchWithAccountAge(7);
    await pressControl('Not now');
    await launchWithAccountAge(8);
    expect(screen.queryByText('Protect your records')).toBeNull();
  });

  it('disappears once a code is confirmed', async () => {
    await launchWithAccountAge(7);
    await pressControl('Get a code');
    await issueCodeOnScreen();
    await pressControl('I have saved the code');
    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByText('Get a code')).toBeNull();
  });

  it('appears again once the code has been used', async () => {
    const credentials = await issueTestCode(phone.server, 'recovery');
    await setAccountAge(7);
    await openRestoreScreen();
    await submitCredentials(credentials);
    await pressControl('Continue');
    await expectText('Your recovery code has been used');
  });

  it('appears once the code is locked', async () => {
    await enterWrongPins(phone.server, await issueTestCode(phone.server, 'recovery'), 5);
    await launchWithAccountAge(7);
    await expectText('Your recovery code is locked');
  });
});
