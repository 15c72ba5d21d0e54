import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DAY_MS, toDateKey } from '../../../src/domain/dates';
import { parseJapanTime } from '../../support/parseJapanTime';
import { expectText, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { launchOnRecords } from '../../support/records/recordScreens';
import { BLOOD_PRESSURE, WEIGHT } from '../../support/records/testRecords';

/** Each record may have a `dayOffset` from today. */
async function openChart(records) {
  const phone = await createSignedInPhone();
  for (const { dayOffset, ...fields } of records) await uploadRecord(phone, fields, dayOffset);
  await launchOnRecords(phone);
  await pressControl('Chart');
}

describe('the weight chart', () => {
  async function openWeightChart(weightsByDayOffset) {
    await openChart(
      weightsByDayOffset.map(([dayOffset, weightKg]) => ({ ...WEIGHT, weightKg, dayOffset })),
    );
    await pressControl('Weight', 'radio');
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
    const lineSvg = plot.findAllByType(Svg).at(-1);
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

  it.each([
    ['latest weight', '64.2'],
    ['change', '−1.8'],
    ['BMI', '22.2'],
    ['standard BMI range', /From 18\.5 to under 25/],
  ])('shows the %s', async (_name, expected) => {
    await openWeightChart([
      [-10, 66],
      [0, 64.2],
    ]);
    await expectText(expected);
  });
});

it('opens on weight when there is no blood pressure reading', async () => {
  await openChart([WEIGHT]);
  await expectText('Latest (Today)');
});

it('averages the blood pressure of the selected period', async () => {
  await openChart([BLOOD_PRESSURE, { type: 'bp', systolic: 148, diastolic: 92, dayOffset: -60 }]);

  await pressControl('90 days', 'radio');

  await expectText('138/87');
});

it('averages morning and evening readings separately', async () => {
  const yesterday = toDateKey(Date.now() - DAY_MS);

  await openChart([
    { ...BLOOD_PRESSURE, systolic: 140, recordedAt: parseJapanTime(`${yesterday}T07:00`) },
    { ...BLOOD_PRESSURE, systolic: 120, recordedAt: parseJapanTime(`${yesterday}T21:00`) },
  ]);

  await expectText('Morning average');
  expect(screen.root).toHaveTextContent(/Morning average140\/82Evening average120\/82/);
});
