import { screen, waitFor } from '@testing-library/react-native';
import { readUser } from '../../support/account/testUsers';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { completeOnboarding } from '../../support/onboarding/onboardingScreens';
import { dropReplies, isCallTo, network } from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';

const PERSONAL_DATA = /Kikuno|64\.2\b/;

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ nickname: 'Kikuno' });
  await savePendingWeight(phone);
  await openMenuRow(phone, 'Delete account');
});

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete permanently');
}

function dumpPhone() {
  const queries = phone.services.queryClient.getQueriesData({});
  return JSON.stringify([...phone.plainStorage.items, ...phone.keychain.items, queries]);
}

describe('Delete account', () => {
  it('sends nothing when the confirmation is declined', async () => {
    await pressControl('Delete my account');
    await pressControl('Keep my account');
    expect(network.requests.filter(isCallTo('deleteAccount'))).toEqual([]);
  });

  it('ends the confirmation with the button that keeps the account', async () => {
    await pressControl('Delete my account');
    const buttons = screen.getAllByRole('button', {
      name: /^(Delete permanently|Keep my account)$/,
    });
    expect(buttons.at(-1)).toHaveAccessibleName('Keep my account');
  });

  it('keeps the account offline', async () => {
    network.setConnected(false);
    await confirmDeletion();
    await expectText(/^Could not connect/);
    expect(await readUser(phone.server)).toMatchObject({ deleted: false });
  });

  it('deletes exported files', async () => {
    await confirmDeletion();
    await waitFor(() => expect(phone.sharing.deleteSharedFiles).toHaveBeenCalled());
  });

  it('cancels the reminders', async () => {
    phone.notifications.permission = 'granted';
    await phone.services.reminders.updatePreferences(phone.account, {
      morning: { isEnabled: true, time: { hour: 7, minute: 0 } },
    });
    expect(phone.notifications.scheduled.size).toBe(1);
    await confirmDeletion();
    await waitFor(() => expect(phone.notifications.scheduled.size).toBe(0));
  });

  it('leaves no personal data for a new account on the same phone', async () => {
    expect(dumpPhone()).toMatch(PERSONAL_DATA);
    await confirmDeletion();
    await completeOnboarding();
    await waitForSync();
    expect(dumpPhone()).not.toMatch(PERSONAL_DATA);
  });
});

describe('after the replies to a deletion and its refetch were dropped', () => {
  beforeEach(async () => {
    dropReplies(() => true);
    await confirmDeletion();
    await expectText(/^Could not connect/);
    network.interceptor = null;
  });

  it('the next sync reports the deletion', async () => {
    phone.lifecycle.enterForeground();
    await expectText('Your account has been deleted');
  });

  it('a retry reports the deletion', async () => {
    await confirmDeletion();
    await expectText('Your account has been deleted');
  });

  it('a launch without an Auth user erases the local data on confirmation', async () => {
    phone.keychain.items.clear();
    await launchApp(phone);
    await pressControl('Erase and continue');
    await expectText('Get started');
    expect(dumpPhone()).not.toMatch(PERSONAL_DATA);
  });
});
