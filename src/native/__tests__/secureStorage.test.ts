import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {secureStorage} from '../secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('reads the password of the service that the key names', async () => {
  getGenericPassword.mockImplementation(async ({service}) => ({
    password: `${service} value`,
  }));

  expect(await secureStorage.getItem('session')).toBe('session value');
});

test('reads a missing key as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('stores a value for this device only, without user authentication', async () => {
  setGenericPassword.mockResolvedValue({service: 'session'});

  await secureStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    '"session"',
  );
});
