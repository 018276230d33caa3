import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { createFileSharingService } from './fileSharing';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: jest.fn(), unlink: jest.fn(), mkdir: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('writes the file to the cache and shares its URL', async () => {
  await createFileSharingService().shareFile({ name: 'export.json', json: '{}' });

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/shared-files/export.json', '{}');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared-files/export.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('opens no share sheet when the file cannot be written', async () => {
  jest.mocked(FileSystem.writeFile).mockRejectedValue(new Error('ENOSPC'));

  await expect(
    createFileSharingService().shareFile({ name: 'export.json', json: '{}' }),
  ).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('removes the directory of shared files', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValue(true);

  await createFileSharingService().removeSharedFiles();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared-files');
});
