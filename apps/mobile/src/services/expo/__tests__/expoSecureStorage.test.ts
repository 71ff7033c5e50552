import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from '../expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value that stays on this device and is readable while it is locked', async () => {
  await expoSecureStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test.each(['token', null])('returns the stored value %s', async (storedValue) => {
  getItemAsync.mockResolvedValue(storedValue);

  await expect(expoSecureStorage.getItem('session')).resolves.toBe(storedValue);
});

test('rejects on a keychain error instead of reporting an absent key', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(expoSecureStorage.getItem('session')).rejects.toThrow('not allowed');
});
