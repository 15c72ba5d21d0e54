import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressControl } from '../phone/screens';
import { TestPhone } from '../phone/TestPhone';
import { PIN } from './transferCodes';

export async function submitNewPin(pin = PIN, pinConfirmation = pin) {
  await fillField('PIN', pin);
  await fillField('Confirm PIN', pinConfirmation);
  await pressControl(/^Issue (transfer|recovery) code$/);
}

/** Submits a valid PIN, and returns the code that the screen then shows. */
export async function issueCodeOnScreen(): Promise<string> {
  await submitNewPin();
  return (await screen.findByText(/^[0-9A-Z]{4}( [0-9A-Z]{4}){2}$/)).props.children;
}

export async function openRestoreScreen(phone = new TestPhone()) {
  await launchApp(phone);
  await pressControl('Restore from old phone');
  return phone;
}

export async function submitCredentials({ code, pin = PIN }) {
  await fillField('Transfer or recovery code', code);
  await fillField('PIN', pin);
  await pressControl('Restore my account');
}
