import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { STORAGE_BATCH_SIZE, type StorageService } from '../storage';

export function createStorageService(): StorageService {
  const database = createAsyncStorage('tendril');
  return {
    async getAll() {
      const keys = await database.getAllKeys();
      const entries: Record<string, string> = {};
      for (let start = 0; start < keys.length; start += STORAGE_BATCH_SIZE) {
        const batch = await database.getMany(keys.slice(start, start + STORAGE_BATCH_SIZE));
        for (const [key, value] of Object.entries(batch)) {
          if (value !== null) entries[key] = value;
        }
      }
      return entries;
    },
    setMany: (entries) => database.setMany(entries),
    removeMany: (keys) => database.removeMany(keys),
  };
}
