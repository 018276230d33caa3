import { createApi } from '../api/createApi';
import { TEXT_LIMITS } from '../domain/limits';
import type { KeychainService } from './keychain';
import type { PlaceSearch } from './placeSearch';
import type { ServerConnection } from './server';

const TIMEOUT_MS = 8000;

/** Searches the Tendril server's own address table, as the signed-in user. */
export function createPlaceSearch(
  server: ServerConnection,
  keychain: KeychainService,
): PlaceSearch {
  return {
    async searchAddresses(text, signal) {
      const api = createApi(server, (await keychain.getCredentials())?.token);
      const body = { text: Array.from(text).slice(0, TEXT_LIMITS.addressQuery).join('') };
      const result = await api.call('searchAddresses', { body }, { signal, timeoutMs: TIMEOUT_MS });
      return result.addresses;
    },
  };
}
