import { screen, waitFor } from '@testing-library/react-native';
import { getUserCodesQuery } from '../../functions/src/transfer/transferCodes';
import { openMenuRow } from '../support/menu/openMenuRow';
import { expectText, pressControl } from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';
import { savePendingWeight } from '../support/records/phoneRecords';
import { readRecords } from '../support/records/storedRecords';
import { issueTestCode, WRONG_PIN } from '../support/transfer/transferCodes';
import {
  issueCodeOnScreen,
  openRestoreScreen,
  submitCredentials,
} from '../support/transfer/transferScreens';

async function createPhoneWithWeight() {
  const phone = await createSignedInPhone();
  await savePendingWeight(phone);
  await phone.account.sync.syncAllEntries();
  return phone;
}

it('acceptance check 9: phone B shows the same points and records, and phone A returns to onboarding', async () => {
  const phoneA = await createPhoneWithWeight();
  phoneA.healthStore.stepsByDate = { [phoneA.getDate()]: 8200 };
  const appA = await openMenuRow(phoneA, /^Transfer/);
  const code = await issueCodeOnScreen();

  await openRestoreScreen();
  await submitCredentials({ code });
  await pressControl('Continue');
  phoneA.clock.advanceTime(10_000);

  expect(await screen.findByLabelText(/^Points balance 12 pt/)).toBeVisible();
  await pressControl('Records', 'tab');
  await expectText(/64\.2/);
  expect(await appA.findByRole('button', { name: 'Get started' })).toBeVisible();
});

it('acceptance check 10: 5 wrong PINs lock the code, and the correct PIN is refused', async () => {
  const { server } = await createSignedInPhone();
  const { code } = await issueTestCode(server);
  const codesQuery = getUserCodesQuery(server.firestore, server.userId);
  const newPhone = await openRestoreScreen();

  for (let attempt = 1; attempt <= 5; attempt++) {
    await submitCredentials({ code, pin: WRONG_PIN });
    await waitFor(async () => {
      expect((await codesQuery.get()).docs[0].data().failedAttemptCount).toBe(attempt);
    });
  }
  await pressControl('Close');
  await waitFor(() => expect(screen.queryByText(/Issue a new code/)).toBeNull());
  await submitCredentials({ code });

  await expectText(/A wrong PIN was entered 5 times.*Issue a new code/);
  expect(newPhone.account).toBeNull();
});

it('acceptance check 12: deletion removes the records from the server and opens onboarding', async () => {
  const phone = await createPhoneWithWeight();
  const { server } = phone;
  expect(await readRecords(server)).toHaveLength(1);
  await openMenuRow(phone, 'Delete account');

  await pressControl('Delete my account');
  await pressControl('Delete permanently');

  await expectText('Get started');
  expect(await readRecords(server)).toEqual([]);
});
