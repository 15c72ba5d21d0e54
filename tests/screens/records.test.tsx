import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DAY_MS } from '../../src/domain/dates';
import { readDailySteps, readUser, storeRecord } from '../support/backend';
import { expectButton, uploadRecord } from '../support/records';
import { expectText, fillField, launchApp, press } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';
import { BLOOD_PRESSURE, WEIGHT } from '../support/TestResident';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function openRecords() {
  await launchApp(phone);
  await press('Records', 'tab');
}

async function expectServerBalance(expected) {
  await waitFor(async () => expect((await readUser(phone.server)).pointsBalance).toBe(expected));
}

describe('the type filter', () => {
  beforeEach(async () => {
    await uploadRecord(phone, WEIGHT);
    await openRecords();
    await press('Blood pressure', 'radio');
  });

  it('hides the other types', async () => {
    await expectText('Blood pressure: no records');
  });

  it('clears itself when a record of another type is saved', async () => {
    await uploadRecord(phone, { ...WEIGHT, weightKg: 65 });
    await expectButton(/^65\.0 kg, Weight/);
  });
});

it('appends the next batch of records at the end of the list', async () => {
  await Promise.all(Array.from({ length: 61 }, () => storeRecord(phone.server, WEIGHT)));
  phone.plainStorage.items.clear();
  await openRecords();
  await expectText('64.2');
  const list = screen.UNSAFE_getByType(FlashList.type);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(61));
});

it('downloads records from before the retained months on request', async () => {
  const recordedAt = phone.clock.getTime() - 420 * DAY_MS;
  await storeRecord(phone.server, { ...BLOOD_PRESSURE, recordedAt });
  await phone.account.user.update({ createdAt: recordedAt });
  await openRecords();

  await press(/^Show before/);

  await expectButton(/^128\/82 mmHg/);
});

describe('a weight of today', () => {
  beforeEach(async () => {
    await uploadRecord(phone, WEIGHT);
    await phone.account.steps.saveManualSteps(phone.getDate(), 4000);
    await openRecords();
    await press(/^64\.2 kg, Weight/);
  });

  it('keeps its points when it is edited', async () => {
    await fillField('Your weight', '63.85');
    await press('Save');
    await expectButton(/^63\.85 kg, Weight, .*Uploaded, \+2 pt$/);
  });

  it('updates the calories when it is edited', async () => {
    await fillField('Your weight', '100');
    await press('Save');
    await expectButton(/^100\.0 kg, Weight, .*Uploaded/);
    expect((await readDailySteps(phone.server))[0].kcal).toBeCloseTo(321.3);
  });

  it('warns that a deletion removes its points', async () => {
    await press('Delete this record');
    await expectText('The 2 pt that it earned will be removed too.');
  });

  it('loses its points when it is deleted', async () => {
    await press('Delete this record');
    await press('Delete');
    await expectText('No records yet');
    await expectServerBalance(0);
  });

  it('returns with its points on Undo', async () => {
    await press('Delete this record');
    await press('Delete');
    await expectServerBalance(0);

    await press('Undo');

    await expectButton(/^64\.2 kg, Weight, .*Uploaded, \+2 pt$/);
  });
});

describe('the weight chart', () => {
  async function openChart(weightsByDayOffset) {
    for (const [dayOffset, weightKg] of weightsByDayOffset) {
      await uploadRecord(phone, { ...WEIGHT, weightKg }, dayOffset);
    }
    await openRecords();
    await press('Chart');
    await press('Weight', 'radio');
    const plot = await screen.findByTestId('TrendPlot');
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 310 } } });
    return plot;
  }

  function listDotCoordinates(plot, axis) {
    return plot.findAllByType(Circle).map(({ props }) => Math.round(props[axis]));
  }

  it('spaces readings on days 1, 2 and 30 by date', async () => {
    const plot = await openChart([
      [-29, 66],
      [-28, 65],
      [0, 64],
    ]);
    expect(listDotCoordinates(plot, 'cx')).toEqual([10, 20, 300]);
  });

  it('draws one weight inside the plot', async () => {
    expect(listDotCoordinates(await openChart([[0, 64.5]]), 'cy')).toEqual([105]);
  });

  it('does not clip a single weight at the right edge', async () => {
    const plot = await openChart([[0, 64.5]]);
    const lineSvg = plot.findAllByType(Svg).at(-1);
    expect(StyleSheet.flatten(lineSvg.parent.props.style).width).toBeGreaterThanOrEqual(310);
  });

  it('draws equal weights at half height', async () => {
    const plot = await openChart([
      [-5, 64],
      [0, 64],
    ]);
    expect(listDotCoordinates(plot, 'cy')).toEqual([105, 105]);
  });

  it('shows the value nearest to a tap', async () => {
    const plot = await openChart([
      [-29, 66.3],
      [0, 64],
    ]);
    fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 60 } });
    await expectText('66.3');
  });

  it.each([
    ['latest weight', '64.2'],
    ['change', '−1.8'],
    ['BMI', '22.2'],
  ])('shows the %s', async (_name, expected) => {
    await openChart([
      [-10, 66],
      [0, 64.2],
    ]);
    await expectText(expected);
  });
});

it('averages the blood pressure of the selected period', async () => {
  await uploadRecord(phone, BLOOD_PRESSURE);
  await uploadRecord(phone, { type: 'bp', systolic: 148, diastolic: 92 }, -60);
  await openRecords();
  await press('Chart');

  await press('90 days', 'radio');

  await expectText('138/87');
});
