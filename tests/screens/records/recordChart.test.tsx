import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DAY_MS, toDateKey } from '../../../src/domain/dates';
import { readUser } from '../../support/account/testUsers';
import { parseJapanTime } from '../../support/parseJapanTime';
import { expectText, fillField, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { launchOnRecords } from '../../support/records/recordScreens';
import { BLOOD_PRESSURE, WEIGHT } from '../../support/records/testRecords';

/** Each record may have a `dayOffset` from today. */
async function openChart(cardLabel, records, profile = {}) {
  const phone = await createSignedInPhone(profile);
  for (const { dayOffset, ...fields } of records) await uploadRecord(phone, fields, dayOffset);
  await launchOnRecords(phone);
  await pressControl(cardLabel);
  return phone;
}

describe('the weight chart', () => {
  async function openWeightChart(weightsByDayOffset) {
    await openChart(
      /^Weight chart/,
      weightsByDayOffset.map(([dayOffset, weightKg]) => ({ ...WEIGHT, weightKg, dayOffset })),
    );
    const plot = await screen.findByTestId('TrendPlot');
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 310 } } });
    return plot;
  }

  function listDotCoordinates(plot, axis) {
    return plot.findAllByType(Circle).map(({ props }) => Math.round(props[axis]));
  }

  it('spaces readings on days 1, 2 and 30 by date', async () => {
    const plot = await openWeightChart([
      [-29, 66],
      [-28, 65],
      [0, 64],
    ]);
    expect(listDotCoordinates(plot, 'cx')).toEqual([10, 20, 300]);
  });

  it('draws one weight inside the plot', async () => {
    expect(listDotCoordinates(await openWeightChart([[0, 64.5]]), 'cy')).toEqual([105]);
  });

  it('does not clip a single weight at the right edge', async () => {
    const plot = await openWeightChart([[0, 64.5]]);
    const lineSvg = plot.findAllByType(Svg).at(-2);
    expect(StyleSheet.flatten(lineSvg.parent.props.style).width).toBeGreaterThanOrEqual(310);
  });

  it('draws equal weights at half height', async () => {
    const plot = await openWeightChart([
      [-5, 64],
      [0, 64],
    ]);
    expect(listDotCoordinates(plot, 'cy')).toEqual([105, 105]);
  });

  it('shows the value nearest to a tap', async () => {
    const plot = await openWeightChart([
      [-29, 66.3],
      [0, 64],
    ]);
    fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 60 } });
    await expectText('66.3');
  });

  it('shows the latest weight, its 7-day average, the change and the BMI with its range', async () => {
    await openWeightChart([
      [-10, 66],
      [-6, 65],
      [0, 64.2],
    ]);
    expect(screen.root).toHaveTextContent(
      /Latest \(Today\)64\.2kg7-day average64\.6kg.*30-day change−1\.8kgBMI22\.2.*From 18\.5 to under 25/,
    );
  });

  it('gives no adult BMI range to a resident aged 10', async () => {
    await openChart(/^Weight chart/, [WEIGHT], { birthYear: new Date().getFullYear() - 10 });
    await expectText(/The range for adults does not apply/);
  });
});

it('headlines only the time slot that has a reading', async () => {
  await openChart(/^Blood pressure chart/, [BLOOD_PRESSURE]);
  expect(await screen.findAllByText(/^(Morning|Evening|Daytime) average$/)).toHaveLength(1);
});

describe('the blood pressure chart, with mornings at 143/86 and evenings at 120/73', () => {
  let phone;

  function createReading(dayOffset, timeOfDay, systolic, diastolic) {
    const recordedAt = parseJapanTime(`${toDateKey(Date.now() + dayOffset * DAY_MS)}T${timeOfDay}`);
    return { type: 'bp', recordedAt, systolic, diastolic };
  }

  async function saveTarget(systolic, diastolic) {
    await pressControl('Set doctor’s target');
    await fillField('Systolic (upper)', systolic);
    await fillField('Diastolic (lower)', diastolic);
    await pressControl('Save');
  }

  beforeEach(async () => {
    phone = await openChart(/^Blood pressure chart, Morning · 7-day avg, 143\/86, High$/, [
      createReading(-1, '07:00', 143, 86),
      createReading(-1, '21:00', 120, 73),
      createReading(-60, '07:00', 153, 90),
    ]);
  });

  it('headlines both averages, and says that the morning one is high', async () => {
    await expectText('Your morning average is at or above the guide');
    expect(screen.root).toHaveTextContent(/Morning average143\/86▲HighEvening average120\/73/);
  });

  it('averages the selected period', async () => {
    await pressControl('90 days', 'radio');
    await expectText('148/88');
  });

  it('compares the averages with a saved target', async () => {
    await saveTarget('120', '75');

    await expectText('Doctor’s target 120/75 mmHg');
    await expectText('Your morning and evening averages are at or above your doctor’s target');
  });

  it('returns to the guide when the target is removed', async () => {
    await saveTarget('145', '90');
    await pressControl('Change');

    await pressControl('Reset to the guide, 135/85');

    await expectText('Guide 135/85 mmHg');
    expect((await readUser(phone.server)).bloodPressureTarget).toBeNull();
  });
});
