import type { Credentials, KeychainService } from '../../../src/services/keychain';

export const CREDENTIALS_KEY = 'tendril.credentials';

export function createPreviewKeychain(): KeychainService {
  return {
    async getCredentials() {
      const json = localStorage.getItem(CREDENTIALS_KEY);
      return json === null ? null : (JSON.parse(json) as Credentials);
    },
    async setCredentials(credentials) {
      localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },
    async removeCredentials() {
      localStorage.removeItem(CREDENTIALS_KEY);
    },
  };
}
