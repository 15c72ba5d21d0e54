import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

it('shows the unit in the four stacked blood pressure fields', async () => {
  const phone = await createSignedInPhone();
  await phone.services.preferences.update({ textScale: 2 });
  await launchApp(phone);

  await pressControl(/^Log: Blood pressure/);

  expect(await screen.findAllByText('mmHg')).toHaveLength(4);
});
