import { screen } from '@testing-library/react-native';
import { fillField, launchApp, press, waitForSync } from './screens';
import { TestPhone } from './TestPhone';
import { PIN } from './transfer';

export async function openMenuRow(phone: TestPhone, name: string | RegExp) {
  const app = await launchApp(phone);
  await waitForSync();
  await press('Menu', 'tab');
  await press(name);
  return app;
}

export async function submitNewPin(pin = PIN, pinConfirmation = pin) {
  await fillField('PIN', pin);
  await fillField('Confirm PIN', pinConfirmation);
  await press(/^Issue (transfer|recovery) code$/);
}

export async function readIssuedCode(): Promise<string> {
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
