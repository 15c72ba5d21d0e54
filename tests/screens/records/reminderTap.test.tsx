import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { WEIGHT } from '../../support/records/testRecords';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
  await waitForSync();
});

function tapReminder() {
  phone.notifications.tapNotification({ type: 'bloodPressure' });
}

it('reuses a half-filled Add Record form, which then saves and closes', async () => {
  await pressControl(/^Log: Weight/);
  await fillField('Your weight', '64.2');

  tapReminder();
  await fillField('Systolic (upper)', '128');
  await fillField('Diastolic (lower)', '82');
  await pressControl('Save blood pressure and weight');

  await expectText('Saved. +5 pt');
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
});

it('opens no form over another form with unsaved input', async () => {
  await uploadRecord(phone, WEIGHT);
  await pressControl('Records', 'tab');
  await pressControl(/^64\.2 kg, Weight/);
  await fillField('Your weight', '65');

  tapReminder();

  await expectText('Finish this screen first, then log your blood pressure.');
  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('65');
});

it('hides an open sheet, which would cover the form', async () => {
  await uploadRecord(phone, WEIGHT);
  await pressControl(/^Points balance/);
  await pressControl(/^How to earn/);

  tapReminder();

  await screen.findByLabelText('Systolic (upper)');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
