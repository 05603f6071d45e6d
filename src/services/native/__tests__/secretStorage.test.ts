import { setItemAsync } from 'expo-secure-store';

import { secretStorage } from '../secretStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores secrets for this device only', async () => {
  await secretStorage.setItem('headers', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('headers', 'secret', { keychainAccessible: 1 });
});
