import { openURL } from 'expo-linking';
import { systemLinks } from './systemLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('opens Apple Maps with the encoded query', async () => {
  await systemLinks.openMap('山口 A&B');

  expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?q=%E5%B1%B1%E5%8F%A3%20A%26B');
});
