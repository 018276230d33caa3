import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { StorageService } from '../../../src/services/storage';

/** Uses IndexedDB, because localStorage's 5 MB quota does not hold a large account. */
export function createPreviewStorage(): StorageService {
  const store = createStore('tendril', 'storage');
  return {
    getAll: async () => Object.fromEntries(await entries<string, string>(store)),
    setMany: (values) => setMany(Object.entries(values), store),
    removeMany: (keys) => delMany(keys, store),
  };
}
