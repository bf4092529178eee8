import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('keeps the token readable on a locked phone, and on that phone only', async () => {
  await tokenStorage.writeToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keychain is unreadable', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(tokenStorage.readToken()).rejects.toThrow('not allowed');
});
