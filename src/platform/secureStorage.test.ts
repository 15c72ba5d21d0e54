import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('writes items with the accessibility AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 });
});

it('rejects when a write fails', async () => {
  setItemAsync.mockRejectedValueOnce(new Error('I/O error'));

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow('I/O error');
});
