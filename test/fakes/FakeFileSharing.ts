import type { FileSharingService, JsonFile } from '../../src/services/fileSharing';

export class FakeFileSharing implements FileSharingService {
  sharedFiles: JsonFile[] = [];

  async shareFile(file: JsonFile) {
    this.sharedFiles.push(file);
  }

  async removeSharedFiles() {
    this.sharedFiles = [];
  }
}
