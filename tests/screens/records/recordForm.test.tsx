import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/dates';
import { parseJapanTime } from '../../support/parseJapanTime';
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
import { readPointEntries } from '../../support/points/readPointEntries';
import { uploadRecord } from '../../support/records/phoneRecords';
import { submitBloodPressure, submitWeight } from '../../support/records/recordScreens';
import { WEIGHT } from '../../support/records/testRecords';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
  await waitForSync();
});

async function pickTime(fieldName, time) {
  await pressControl(fieldName);
  fireEvent(await screen.findByTestId('DateTimePicker'), 'change', time);
  await pressControl('Done');
}

it('focuses the first field when a tile opens the form', async () => {
  await pressControl(/^Log: Blood pressure/);
  expect(await screen.findByLabelText('Systolic (upper)')).toHaveProp('autoFocus', true);
});

it('focuses a field when its unit is pressed', async () => {
  await pressControl(/^Log: Blood pressure/);
  await expectText('/min');
  const pulseField = screen.UNSAFE_getByProps({ name: 'pulse' });
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;

  fireEvent.press(pulseField.findByProps({ tabIndex: -1 }));

  expect(focusedInputs.at(-1)?.props['aria-label']).toBe('Pulse (optional)');
});

it.each([
  ['Systolic (upper)', '128', 'Diastolic (lower)'],
  ['Diastolic (lower)', '82', 'Pulse (optional)'],
])('moves the focus from %s after %s to %s', async (label, text, expected) => {
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;
  await pressControl(/^Log: Blood pressure/);

  await fillField(label, text);

  await waitFor(() => expect(focusedInputs.at(-1)?.props['aria-label']).toBe(expected));
});

it('keeps the focus in a corrected value when the next field is filled', async () => {
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;
  await pressControl(/^Log: Blood pressure/);
  await fillField('Diastolic (lower)', '8');

  await fillField('Systolic (upper)', '128');
  await fillField('Diastolic (lower)', '82');

  await waitFor(() =>
    expect(focusedInputs.map(({ props }) => props['aria-label'])).toEqual(['Pulse (optional)']),
  );
});

it('reports the points in a toast', async () => {
  await submitBloodPressure('128', '82');
  await expectText('Saved. +3 pt');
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

it('saves a full-width weight after a change of type', async () => {
  await pressControl(/^Log: Blood pressure/);
  await fillField('Systolic (upper)', '12');
  await pressControl('Weight', 'radio');
  await fillField('Your weight', '６４．２');
  await pressControl('Save');
  await expectButton(/^64\.2 kg, Weight, .*Uploaded/);
});

it('shows a message beside a weight that is not a number', async () => {
  await submitWeight('64.2.1');
  await expectText('Enter a number, with at most one decimal point');
});

it('advises after a very high reading', async () => {
  await submitBloodPressure('180', '95');
  await expectButton(/^180\/95 mmHg/);
  await expectText('180/95 is a very high reading');
});

it('earns for the date that was picked', async () => {
  await pressControl(/^Log: Weight/);
  await fillField('Your weight', '64.2');
  await pickTime(/^Date/, phone.clock.getTime() - 3 * DAY_MS);
  await pressControl('Save');

  await expectText('Saved. +2 pt');
  expect(await readPointEntries(phone.server)).toMatchObject([{ date: phone.getDate(-3) }]);
});

it('updates the time of an empty form on return to the foreground', async () => {
  await pressControl(/^Log: Weight/);
  await screen.findByLabelText('Your weight');

  phone.clock.setTime(parseJapanTime(`${phone.getDate(1)}T07:30`));
  phone.lifecycle.enterForeground();

  await expectButton('Time, 7:30');
  await expectButton('Date, Today');
});

it('refuses a time in the future', async () => {
  await pressControl(/^Log: Weight/);
  await pickTime(/^Time/, phone.clock.getTime() + MINUTE_MS);
  await pressControl('Save');
  await expectText('The date and time cannot be in the future');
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
