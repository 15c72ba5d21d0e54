import { screen } from '@testing-library/react-native';
import { createTestRecord } from './backend';
import { fillField, launchApp, press } from './screens';
import { TestPhone } from './TestPhone';
import { PIN } from './transfer';

/** Stores a weight on the phone without uploading it. */
export function savePendingWeight(phone: TestPhone, weightKg = 64.2) {
  const value = createTestRecord(phone.clock.getTime(), { type: 'weight', weightKg });
  return phone.account.localStore.saveEntries([{ kind: 'record', value }]);
}

export async function submitNewPin(pin = PIN, pinConfirmation = pin) {
  await fillField('PIN', pin);
  await fillField('Confirm PIN', pinConfirmation);
  await press(/^Issue (transfer|recovery) code$/);
}

/** Submits a valid PIN, and returns the code that the screen then shows. */
export async function issueCodeOnScreen(): Promise<string> {
  await submitNewPin();
  return (await screen.findByText(/^[0-9A-Z]{4}( [0-9A-Z]{4}){2}$/)).props.children;
}

export async function openRestoreScreen(phone = new TestPhone()) {
  await launchApp(phone);
  await press('Restore from old phone');
  return phone;
}

export async function submitCredentials({ code, pin = PIN }) {
  await fillField('Transfer or recovery code', code);
  await fillField('PIN', pin);
  await press('Restore my account');
}
