import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { StepBarChart } from '../../../src/components/steps/StepBarChart';
import { launchApp, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.account.user.update({ dailyStepGoal: 8000 });
});

async function renderChart(width) {
  await launchApp(phone);
  await waitForSync();
  const chart = screen.UNSAFE_getByType(StepBarChart);
  fireEvent(chart.findAllByType(View)[0], 'layout', { nativeEvent: { layout: { width } } });
  return chart;
}

it('scales seven days of 0 steps to the goal', async () => {
  const chart = await renderChart(300);

  expect(chart.findByType(BarChart).props).toMatchObject({
    data: Array(7).fill({ value: 0 }),
    maxValue: 8000,
  });
});

it('shows a dash below each day without steps', async () => {
  const chart = await renderChart(300);

  expect(within(chart).getAllByText('–', { includeHiddenElements: true })).toHaveLength(7);
});

it.each([
  [245, true],
  [244, false],
])('at a width of %i, shows a count of 4,200 below its bar: %s', async (width, expected) => {
  await phone.account.steps.saveManualSteps(phone.getDate(-1), 4200);

  const chart = await renderChart(width);

  const countLabel = within(chart).queryByText('4,200', { includeHiddenElements: true });
  expect(countLabel !== null).toBe(expected);
});
