import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

async function launchWithPreferences(preferences) {
  const phone = await createSignedInPhone();
  await phone.services.preferences.update(preferences);
  await launchApp(phone);
}

it.each([
  [1, '血圧・体重・食事を記録すると、\n1日最大8ポイントたまります。'],
  [2, '血圧・体重・食事を記録すると、1日最大8ポイントたまります。'],
])('at a textScale of %i, shows a Japanese message as %j', async (textScale, expected) => {
  await launchWithPreferences({ language: 'ja', textScale });

  await pressControl('記録', 'tab');

  expect((await screen.findByLabelText(/^血圧・体重・食事を/)).props['aria-label']).toBe(expected);
});

it('shows the unit in the four stacked blood pressure fields', async () => {
  await launchWithPreferences({ textScale: 2 });

  await pressControl(/^Log: Blood pressure/);

  expect(await screen.findAllByText('mmHg')).toHaveLength(4);
});
