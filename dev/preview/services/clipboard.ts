import type { ClipboardService } from '../../../src/services/clipboard';

export function createPreviewClipboard(): ClipboardService {
  return {
    copyText(text) {
      void navigator.clipboard.writeText(text);
    },
  };
}
