import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { createAppLifecycle } from './appLifecycle';

jest.mock('expo-splash-screen');

it('keeps the splash screen visible from its creation', () => {
  createAppLifecycle();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it.each([
  [1, 'active'],
  [0, 'inactive'],
  [0, 'background'],
])('emits %i foreground events when the state becomes %s', (expectedCount, state) => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
