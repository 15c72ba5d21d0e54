import { notificationAsync, selectionAsync } from 'expo-haptics';
import { playHaptic } from './haptics';

jest.mock('expo-haptics');

it('plays selection feedback', () => {
  playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(['success', 'error'])('plays %s as notification feedback', (effect) => {
  playHaptic(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});
