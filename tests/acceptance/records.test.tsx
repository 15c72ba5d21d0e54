import { readUser } from '../support/account/testUsers';
import { network } from '../support/phone/network';
import {
  expectText,
  launchApp,
  pressControl,
  waitForSync,
  expectButton,
} from '../support/phone/screens';
import { createSignedInPhone } from '../support/phone/TestPhone';
import { submitBloodPressure, submitWeight } from '../support/records/recordScreens';
import { readRecords } from '../support/records/storedRecords';

it('acceptance check 3: blood pressure 80/90 is not saved', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);

  await submitBloodPressure('80', '90');

  await expectText('Systolic must exceed diastolic');
  await phone.account.refresh();
  expect(await readRecords(phone.server)).toEqual([]);
});

it('acceptance check 4: a weight added after 30 points is saved and earns 0', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8200 };
  await launchApp(phone);
  await expectButton('Points balance 10 pt');
  await pressControl(/^Log: Check-up/);
  await pressControl('Dental check-up', 'radio');
  await pressControl('Save');
  await expectText('Saved. 20 pt now, 30 more over the next days.');
  await pressControl('Home', 'tab');

  await submitWeight('64.2');

  await expectText('Saved. No points, because the daily limit of 30 pt is reached.');
  await expectButton(/^64\.2 kg, Weight, [\d:]+, Uploaded$/);
  expect((await readUser(phone.server)).pointsBalance).toBe(30);
});

it('acceptance check 5: an offline weight is pending, and uploads on reconnecting', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await waitForSync();
  network.setConnected(false);
  await submitWeight('64.2');
  await expectButton(/^64\.2 kg, Weight, .*Pending$/);

  // The phone's clock does not advance, so the upload waits for no retry timer.
  network.setConnected(true);

  await expectButton(/^64\.2 kg, Weight, .*Uploaded, \+2 pt$/);
  expect(await readRecords(phone.server)).toMatchObject([{ weightKg: 64.2 }]);
});
