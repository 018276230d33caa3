import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createKeychainService } from './keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createKeychainService();
const credentials = { userId: 'user-1', token: 'token-1' };
const result = { service: 'app.tendril.session', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };

test('returns the stored credentials', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...result, username: 'user-1', password: 'token-1' });

  await expect(keychain.getCredentials()).resolves.toEqual({ userId: 'user-1', token: 'token-1' });
});

test('returns null when no credentials are stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(keychain.getCredentials()).resolves.toBeNull();
});

test('does not report a read error as absent credentials', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.getCredentials()).rejects.toThrow('User interaction is not allowed.');
});

test('stores credentials that are readable in the background and stay on the device', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(result);

  await keychain.setCredentials(credentials);

  expect(setGenericPassword).toHaveBeenLastCalledWith('user-1', 'token-1', {
    service: 'app.tendril.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain does not store the credentials', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setCredentials(credentials)).rejects.toThrow('setGenericPassword failed');
});

test('removes the credentials of the session service', async () => {
  await keychain.removeCredentials();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.tendril.session' });
});
