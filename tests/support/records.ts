import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { saveRecord } from '../../src/services/records/recordService';
import { fillField, launchApp, press } from './screens';
import type { TestPhone } from './TestPhone';

/** Saves and uploads a record through the services, without a screen. */
export async function uploadRecord(phone: TestPhone, fields, dayOffset = 0) {
  const recordedAt = phone.clock.getTime() + dayOffset * DAY_MS;
  const record = await saveRecord(phone.account, { id: randomUUID(), recordedAt, ...fields });
  await phone.account.sync.syncDueEntries();
  return record;
}

/** Starts on Home. */
export async function submitWeight(text: string) {
  await press(/^Log: Weight/);
  await fillField('Your weight', text);
  await press('Save');
}

/** Starts on Home. */
export async function submitBloodPressure(systolic: string, diastolic: string) {
  await press(/^Log: Blood pressure/);
  await fillField('Systolic (upper)', systolic);
  await fillField('Diastolic (lower)', diastolic);
  await press('Save');
}

export async function launchOnRecords(phone: TestPhone) {
  await launchApp(phone);
  await press('Records', 'tab');
}

export async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name })).toBeVisible();
}
