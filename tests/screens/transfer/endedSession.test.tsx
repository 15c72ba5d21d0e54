import {
  isAuthRequest,
  network,
  replyWithError,
  waitForIdleNetwork,
} from '../../support/phone/network';
import { expectText, launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';
import { createTestRecord } from '../../support/records/testRecords';
import { issueTestCode, transferAccount } from '../../support/transfer/transferCodes';
import { submitCredentials } from '../../support/transfer/transferScreens';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('the old phone', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await phone.account.refresh();
    await transferAccount(phone.server);
  });

  it('explains the transfer on the welcome screen after its next sync', async () => {
    phone.lifecycle.enterForeground();
    await expectText('Get started');
    await expectText('Your account moved to another phone');
  });

  it('opens the welcome screen when Auth rejects its token at launch', async () => {
    replyWithError(isAuthRequest, 400, 'TOKEN_EXPIRED');
    await launchApp(phone);
    await expectText('Get started');
    await expectText('Your account was moved or deleted');
  });

  it('lists an unsent entry again after an offline restart', async () => {
    await savePendingWeight(phone);
    phone.lifecycle.enterForeground();
    await expectText('Only on this phone');
    await waitForIdleNetwork();
    network.setConnected(false);

    await launchApp(phone);

    await expectText('Your account was moved or deleted');
    await expectText('64.2 kg');
  });

  it('accepts a code when Auth has no user at launch', async () => {
    const credentials = await issueTestCode({ ...phone.server, tokenVersion: 1 });
    phone.keychain.items.clear();
    await launchApp(phone);
    await pressControl('Restore with a code');
    await submitCredentials(credentials);
    await expectText('Your account is restored');
  });

  it('lists an entry that was never uploaded', async () => {
    await savePendingWeight(phone);
    phone.lifecycle.enterForeground();
    await expectText(/^These entries were never uploaded/);
    await expectText('64.2 kg');
  });

  it('shares an unsent reading with all its values', async () => {
    const fields = {
      type: 'bp',
      systolic: 128,
      diastolic: 82,
      pulse: 66,
      tookMedication: true,
      note: 'Dizzy',
    } as const;
    const value = createTestRecord(Date.parse('2027-01-08T07:05+09:00'), fields);
    await phone.account.localStore.saveEntries([{ kind: 'record', value }]);
    phone.lifecycle.enterForeground();
    await pressControl('Share this list');
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      '8 Jan 2027 · 7:05 · Blood pressure: 128/82 mmHg · Pulse 66 · Took my medicine · Dizzy',
    );
  });

  it('erases the listed entries on confirmation', async () => {
    await savePendingWeight(phone);
    phone.lifecycle.enterForeground();
    await pressControl('Erase and continue');
    await expectText('Get started');
    expect([...phone.plainStorage.items.keys()].join()).not.toContain('users/');
  });
});

describe('a phone whose user document is missing', () => {
  beforeEach(async () => {
    await savePendingWeight(phone);
    await phone.account.refresh();
    await phone.server.firestore.doc(`users/${phone.server.userId}`).delete();
    await launchApp(phone);
    await expectText('Your account was not found');
  });

  it('exports the local records', async () => {
    await pressControl('Export my data');
    expect(phone.sharing.shareCsv).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('64.2'),
    );
  });

  it('opens onboarding after a confirmation', async () => {
    await pressControl('Start again');
    await pressControl('Erase and continue');
    await expectText('Get started');
  });
});
