import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { readUser } from '../../support/account/testUsers';
import { openMenuRow } from '../../support/menu/openMenuRow';
import {
  dropRequests,
  isCallTo,
  isFirestoreWrite,
  network,
  stallRequests,
} from '../../support/phone/network';
import { expectButton, expectText, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';
import { readRecords } from '../../support/records/storedRecords';
import {
  enterWrongPins,
  issueTestCode,
  PIN,
  redeemTestCode,
  WRONG_PIN,
} from '../../support/transfer/transferCodes';
import {
  issueCodeOnScreen,
  openRestoreScreen,
  submitCredentials,
  submitNewPin,
} from '../../support/transfer/transferScreens';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function expectReturnKeyFocus(label: string, expectedLabel: string) {
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;
  fireEvent(await screen.findByLabelText(label), 'submitEditing');
  await waitFor(() => expect(focusedInputs.at(-1)?.props['aria-label']).toBe(expectedLabel));
}

describe('Issue code', () => {
  beforeEach(() => openMenuRow(phone, /^Transfer/));

  it.each([
    ['482', '482', 'Enter 4 digits'],
    [PIN, WRONG_PIN, 'The two PINs do not match'],
  ])('rejects the PINs %s and %s', async (pin, pinConfirmation, expectedMessage) => {
    await submitNewPin(pin, pinConfirmation);
    await expectText(expectedMessage);
  });

  it('moves the focus from the PIN to its confirmation', async () => {
    await expectReturnKeyFocus('PIN', 'Confirm PIN');
  });

  it('uploads pending entries first', async () => {
    await savePendingWeight(phone);
    await issueCodeOnScreen();
    expect(await readRecords(phone.server)).toMatchObject([{ weightKg: 64.2 }]);
  });

  it('issues no code when an upload fails', async () => {
    dropRequests(isFirestoreWrite);
    await savePendingWeight(phone);
    await submitNewPin();
    await expectText(/^Could not connect/);
    expect(network.requests.filter(isCallTo('issueTransfer'))).toEqual([]);
  });

  it('is not blocked by an entry that the server refuses', async () => {
    await savePendingWeight(phone, 1);
    await submitNewPin();
    await expectText('Your transfer code');
  });

  it('says that all records are uploaded', async () => {
    await issueCodeOnScreen();
    await expectText('All your records are uploaded');
  });

  it('does not say that all records are uploaded after the server refuses one', async () => {
    await savePendingWeight(phone, 1);
    await issueCodeOnScreen();
    expect(screen.queryByText('All your records are uploaded')).toBeNull();
  });

  it('copies the code', async () => {
    const code = await issueCodeOnScreen();
    await pressControl('Copy');
    expect(phone.sharing.copyText).toHaveBeenCalledWith(code);
  });
});

describe('Restore from old phone', () => {
  let credentials;
  let newPhone: TestPhone;

  beforeEach(async () => {
    credentials = await issueTestCode(phone.server);
    newPhone = await openRestoreScreen();
  });

  it('moves the focus from the code to the PIN', async () => {
    await expectReturnKeyFocus('Transfer or recovery code', 'PIN');
  });

  it('reports a wrong PIN', async () => {
    await submitCredentials({ ...credentials, pin: WRONG_PIN });
    await expectText('Wrong code or PIN');
  });

  it('names the other causes after a used code', async () => {
    await redeemTestCode(phone.server, credentials);
    await submitCredentials(credentials);
    await expectText(/^The code may have been used or replaced, or have expired/);
  });

  it('opens an email to the contact address after a refused code', async () => {
    await submitCredentials({ ...credentials, pin: WRONG_PIN });
    await pressControl('sanpoint@pref.example');
    expect(newPhone.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('mailto:sanpoint@pref.example?subject='),
    );
  });

  it('says that the records are on this phone only after their download', async () => {
    dropRequests(({ url }) => url.includes(':runQuery'));
    await submitCredentials(credentials);
    await expectText('Your records are not downloaded yet');
    expect(screen.queryByText(/now on this phone/)).toBeNull();

    network.interceptor = null;
    await pressControl('Retry');

    await expectText(/now on this phone/);
  });

  it('gives the contact address and opens Help after a locked code', async () => {
    await enterWrongPins(phone.server, credentials, 5);
    await submitCredentials(credentials);
    await expectText(/email us to unlock/);
    await expectButton('sanpoint@pref.example');
    await pressControl('Open Help');
    await expectText('If a code is refused');
  });

  it('changes nothing offline', async () => {
    network.setConnected(false);
    await submitCredentials(credentials);
    await expectText(/^Could not connect/);
    expect(await readUser(phone.server)).toMatchObject({ tokenVersion: 0 });
  });

  it('offers Retry after 15 seconds without a reply', async () => {
    stallRequests(isCallTo('redeemTransfer'));
    await submitCredentials(credentials);
    await waitFor(() => expect(network.requests.some(isCallTo('redeemTransfer'))).toBe(true));
    await screen.findByRole('button', { name: 'Restore my account', busy: true });

    newPhone.clock.advanceTime(15_000);
    network.interceptor = null;
    await pressControl('Retry');

    await expectText('Your account is restored');
  });

  it('asks for health permission', async () => {
    await submitCredentials(credentials);
    await pressControl('Continue');
    await screen.findByRole('tab', { name: 'Home' });
    expect(newPhone.healthStore.access).toBe('granted');
  });
});

describe('Enter code on a phone that has an account', () => {
  beforeEach(async () => {
    await openMenuRow(phone, /^Transfer/);
    await pressControl('Enter code', 'radio');
  });

  async function keepAccount() {
    await pressControl(/^Keep this account/);
    const code = await issueCodeOnScreen();
    await pressControl('I have saved the code');
    return code;
  }

  it('accepts no code until the resident has kept or deleted the account', async () => {
    await expectText('This phone already has an account');
    expect(screen.queryByLabelText('Transfer or recovery code')).toBeNull();
  });

  it('has no mode control beside the new recovery code', async () => {
    await pressControl(/^Keep this account/);
    await issueCodeOnScreen();
    expect(screen.queryByRole('radio', { name: 'Issue code' })).toBeNull();
  });

  it('refuses its own code', async () => {
    await submitCredentials({ code: await keepAccount() });
    await expectText(/^This code is for the account that is already on this phone/);
  });

  it('opens the other account', async () => {
    const otherPhone = await createSignedInPhone({ nickname: 'Kikuno' });
    await keepAccount();
    await submitCredentials(await issueTestCode(otherPhone.server));
    await expectText(/^Kikuno, your records/);
  });
});
