import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { StepBarChart } from '../../src/components/home/StepBarChart';
import { launchApp, waitForSync } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';

it('scales seven days of 0 steps to the goal', async () => {
  const phone = await createSignedInPhone();
  await phone.account.user.update({ dailyStepGoal: 8000 });
  await launchApp(phone);
  await waitForSync();
  const chart = screen.UNSAFE_getByType(StepBarChart);

  fireEvent(chart.findAllByType(View)[0], 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(chart.findByType(BarChart).props).toMatchObject({
    data: Array(7).fill({ value: 0 }),
    maxValue: 8000,
  });
});
