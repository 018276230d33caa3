import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileSharingService } from '../fileSharing';

export function createFileSharingService(): FileSharingService {
  // react-native-share's FileProvider on Android covers the cache directory.
  const directory = `${Dirs.CacheDir}/shared-files`;

  async function removeSharedFiles() {
    if (await FileSystem.exists(directory)) {
      await FileSystem.unlink(directory);
    }
  }

  return {
    async shareFile({ name, json }) {
      const path = `${directory}/${name}`;
      await removeSharedFiles();
      await FileSystem.mkdir(directory);
      await FileSystem.writeFile(path, json);
      // The file is kept: on Android the receiving app reads it after `open` has resolved.
      await Share.open({ url: `file://${path}`, type: 'application/json', failOnCancel: false });
    },
    removeSharedFiles,
  };
}
