import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeychainService } from '../keychain';

const KEYCHAIN_SERVICE = 'app.tendril.session';

export function createKeychainService(): KeychainService {
  return {
    async getCredentials() {
      const item = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return item ? { userId: item.username, token: item.password } : null;
    },
    async setCredentials({ userId, token }) {
      const result = await setGenericPassword(userId, token, {
        service: KEYCHAIN_SERVICE,
        // Background fetch reads the token while the device is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`setGenericPassword failed for service ${KEYCHAIN_SERVICE}`);
    },
    async removeCredentials() {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
