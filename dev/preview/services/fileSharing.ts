import type { FileSharingService } from '../../../src/services/fileSharing';

/** A download stands in for the share sheet. */
export function createPreviewFileSharing(): FileSharingService {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, json }) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    async removeSharedFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
