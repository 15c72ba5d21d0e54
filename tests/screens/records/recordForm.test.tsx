import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  isFirestoreWrite,
  network,
  replyWithError,
  stallRequests,
} from '../../support/phone/network';
import {
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
  expectButton,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { submitWeight } from '../../support/records/recordScreens';
import { readRecords } from '../../support/records/storedRecords';
import { WEIGHT } from '../../support/records/testRecords';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
  await waitForSync();
});

it('focuses a field when its unit is pressed', async () => {
  await pressControl(/^Log: Weight/);
  await screen.findByLabelText('Your weight');
  const weightField = screen.UNSAFE_getByProps({ name: 'weight.weightKg' });
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;

  fireEvent.press(weightField.findByProps({ tabIndex: -1 }));

  expect(focusedInputs.at(-1)?.props['aria-label']).toBe('Your weight');
});

it('saves one record on a double tap', async () => {
  await pressControl(/^Log: Weight/);
  await fillField('Your weight', '64.2');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await expectText('Saved. +2 pt');
  await phone.account.sync.syncAllEntries();
  expect(await readRecords(phone.server)).toHaveLength(1);
});

it.each([
  [499, true],
  [500, false],
])('%i ms after the form closes, blocks touches: %s', async (elapsedMs, expected) => {
  await submitWeight('64.2');
  await expectText('Saved. +2 pt');

  act(() => phone.clock.advanceTime(elapsedMs));

  expect(screen.queryByTestId('TouchBlocker') !== null).toBe(expected);
});

it('explains why a second weight earns nothing', async () => {
  await uploadRecord(phone, WEIGHT);
  await submitWeight('65');
  await expectText('Saved. That day has already earned these points.');
});

it('saves the ticked diet items', async () => {
  await pressControl(/^Log: Diet/);
  await pressControl('Used less salt', 'checkbox');
  await pressControl('Ate vegetables', 'checkbox');
  await pressControl('Save');
  await expectButton(/^Vegetables, Less salt, Diet, .*\+2 pt$/);
});

it('shows a message beside a weight that is not a number', async () => {
  await submitWeight('64.2.1');
  await expectText('Enter a number, with at most one decimal point');
});

it('closes before the upload has replied', async () => {
  stallRequests(isFirestoreWrite);
  await submitWeight('64.2');
  await expectButton(/^64\.2 kg, Weight, .*Pending$/);
  expect(screen.queryByLabelText('Your weight')).toBeNull();
});

it('keeps an offline record after a restart', async () => {
  network.setConnected(false);
  await submitWeight('64.2');
  await expectText('Saved on this phone. Points follow once it is uploaded.');

  await launchApp(phone);
  await pressControl('Records', 'tab');

  await expectButton(/^64\.2 kg, Weight, .*Pending$/);
});

it('shows the reason on a record that the server refused', async () => {
  replyWithError(isFirestoreWrite, 403, 'PERMISSION_DENIED');
  await submitWeight('64.2');
  await expectButton(/^64\.2 kg, Weight, .*Failed, The server did not accept this/);
});

it('uploads a failed record again on request', async () => {
  replyWithError(isFirestoreWrite, 403, 'PERMISSION_DENIED');
  await submitWeight('64.2');
  await expectButton(/^64\.2 kg, Weight, .*Failed/);
  network.interceptor = null;

  await pressControl('Upload again');

  await expectButton(/^64\.2 kg, Weight, .*Uploaded, \+2 pt$/);
});

it('keeps the input when storage fails', async () => {
  phone.plainStorage.shouldFailWrite = (key) => key.endsWith('outbox');
  await submitWeight('64.2');
  await expectText('Could not save on this phone. Check that it has free space.');
  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('64.2');
});

it('asks before discarding input', async () => {
  await pressControl(/^Log: Weight/);
  await fillField('Your weight', '64');
  await pressControl('Close');
  await expectText('Discard what you entered?');
});
