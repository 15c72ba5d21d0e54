import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  expectButton,
  expectText,
  fillField,
  launchApp,
  pressControl,
  waitForSync,
} from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { readRecords } from '../../support/records/storedRecords';

let phone;
let focusedInputs;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
  await waitForSync();
  await pressControl(/^Log: Blood pressure/);
  focusedInputs = jest.mocked(TextInput.prototype.focus).mockClear().mock.contexts;
});

async function fillPressure(systolic, diastolic, labelPrefix = '') {
  await fillField(`${labelPrefix}Systolic (upper)`, systolic);
  await fillField(`${labelPrefix}Diastolic (lower)`, diastolic);
}

async function expectFocusMoves(expected) {
  await waitFor(() =>
    expect(focusedInputs.map(({ props }) => props['aria-label'])).toEqual(expected),
  );
}

it('saves two readings, medication and a weight with four taps from Home', async () => {
  await fillPressure('146', '88');
  await fillField('Pulse (optional)', '68');
  await fillPressure('142', '86', 'Second reading, ');
  await fillField('Second reading, Pulse (optional)', '67');
  await pressControl('Took my medicine', 'checkbox');
  await pressControl('Weight', 'radio');
  await fillField('Your weight', '５６．３');

  await pressControl('Save blood pressure and weight');

  await expectText('Saved. +5 pt');
  const records = await readRecords(phone.server);
  expect(records.sort((first, second) => second.systolic - first.systolic)).toMatchObject([
    { systolic: 146, diastolic: 88, pulse: 68, tookMedication: true, utcOffsetMinutes: 540 },
    { systolic: 142, diastolic: 86, pulse: 67 },
    { weightKg: 56.3 },
  ]);
});

it('shows the average of two readings', async () => {
  await fillPressure('146', '88');
  await fillPressure('142', '86', 'Second reading, ');
  await expectText('144/87');
});

it('shows a saved note in Records', async () => {
  await fillPressure('128', '82');
  await fillField('Note (optional)', 'Slept badly');
  await pressControl('Save');
  await expectButton(/128\/82, .*Slept badly, Uploaded, \+3 pt$/);
});

it('swaps 95/165 on request', async () => {
  await fillPressure('95', '165');
  await pressControl('Save');
  await expectText('Systolic must exceed diastolic');

  await pressControl('Swap to 165/95');

  await waitFor(() => expect(screen.queryByText('Systolic must exceed diastolic')).toBeNull());
  expect(screen.getByLabelText('Systolic (upper)')).toHaveDisplayValue('165');
});

it('advises after a very high reading', async () => {
  await fillPressure('180', '95');
  await pressControl('Save');
  await expectButton(/180\/95, High, .*Uploaded/);
  await expectText('180/95 is a very high reading');
  await expectText(/^Call 119 if you have chest pain/);
});

describe('a half-filled pressure with a valid weight', () => {
  beforeEach(async () => {
    await fillPressure('128', '');
    await pressControl('Weight', 'radio');
    await fillField('Your weight', '64.2');
    await pressControl('Save blood pressure and weight');
  });

  it('is shown, and blocks the save', async () => {
    await expectText('Diastolic (lower): Fill this in');
    expect(phone.account.localStore.getData().outbox).toEqual([]);
  });

  it('can be cleared, so that the weight is saved', async () => {
    await pressControl('Clear the blood pressure');
    await pressControl('Save weight');
    await expectText('Saved. +2 pt');
  });
});

it('earns before a check-up that is saved with it', async () => {
  await fillPressure('128', '82');
  await pressControl('Check-up', 'radio');
  await pressControl('Dental check-up', 'radio');

  await pressControl('Save blood pressure and check-up');

  await expectButton('Dental check-up, Check-up, 23 pt to come, Uploaded, +27 pt');
});

describe('the focus', () => {
  it('starts in the first field', async () => {
    expect(await screen.findByLabelText('Systolic (upper)')).toHaveProp('autoFocus', true);
  });

  it('moves on after each complete value', async () => {
    await fillPressure('128', '82');
    await fillField('Pulse (optional)', '68');
    await expectFocusMoves([
      'Diastolic (lower)',
      'Pulse (optional)',
      'Second reading, Systolic (upper)',
    ]);
  });

  it('stays in a corrected value when the next field is filled', async () => {
    await fillField('Diastolic (lower)', '8');
    await fillPressure('128', '82');
    await expectFocusMoves(['Pulse (optional)']);
  });

  it('returns to systolic on Backspace after 129', async () => {
    await fillField('Systolic (upper)', '129');

    fireEvent(screen.getByLabelText('Diastolic (lower)'), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
    });

    await expectFocusMoves(['Diastolic (lower)', 'Systolic (upper)']);
  });
});
