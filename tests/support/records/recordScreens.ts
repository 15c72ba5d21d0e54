import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, launchApp, pressControl } from '../phone/screens';
import type { TestPhone } from '../phone/TestPhone';

/** Starts on Home. */
export async function submitWeight(text: string) {
  await pressControl(/^Log: Weight/);
  await fillField('Your weight', text);
  await pressControl('Save');
}

/** Starts on Home. */
export async function submitBloodPressure(systolic: string, diastolic: string) {
  await pressControl(/^Log: Blood pressure/);
  await fillField('Systolic (upper)', systolic);
  await fillField('Diastolic (lower)', diastolic);
  await pressControl('Save');
}

export async function launchOnRecords(phone: TestPhone) {
  await launchApp(phone);
  await pressControl('Records', 'tab');
}

/** The form's time row must be expanded. Android's dialog closes when a value is picked. */
export async function pickTime(fieldName: 'Date' | 'Time', time: number) {
  await pressControl(new RegExp(`^${fieldName},`));
  fireEvent(await screen.findByTestId('DateTimePicker'), 'change', time);
}
