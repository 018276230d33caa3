import type { SharedTextEntry, SharedTextService } from '../../../src/services/sharedText';
import { createId } from '../../../src/sync/createId';
import { simulateForegrounding } from './simulateForegrounding';

const STORAGE_KEY = 'tendril.sharedText';

export interface PreviewSharedText extends SharedTextService {
  /** Queues a share, then returns to the app as a user would. */
  shareText(parts: Partial<Pick<SharedTextEntry, 'title' | 'text' | 'url'>>): void;
}

function readEntries(): SharedTextEntry[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as SharedTextEntry[];
}

function writeEntries(entries: SharedTextEntry[]) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

export function createPreviewSharedText(): PreviewSharedText {
  return {
    getEntries: async () => readEntries(),
    acknowledgeEntry: async (entryId) =>
      writeEntries(readEntries().filter(({ id }) => id !== entryId)),
    shareText(parts) {
      const entry = {
        id: createId(),
        title: '',
        text: '',
        url: '',
        sharedAt: Date.now(),
        ...parts,
      };
      writeEntries([...readEntries(), entry]);
      simulateForegrounding();
    },
  };
}
