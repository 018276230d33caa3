import NativeSharedText from '../../specs/NativeSharedText';
import type { SharedTextService } from '../sharedText';

export function createSharedTextService(): SharedTextService {
  return {
    getEntries: () => NativeSharedText.getEntries(),
    acknowledgeEntry: (entryId) => NativeSharedText.acknowledgeEntry(entryId),
  };
}
