import { createStorageService } from './storage';

const mockDatabase = {
  getAllKeys: jest.fn<Promise<string[]>, []>(),
  getMany: jest.fn<Promise<Record<string, string | null>>, [string[]]>(),
  removeMany: jest.fn(),
  setMany: jest.fn(),
};
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

beforeEach(() => jest.resetAllMocks());

test('reads 1,001 entries in batches below the SQLite parameter limit', async () => {
  mockDatabase.getAllKeys.mockResolvedValue(
    Array.from({ length: 1001 }, (_, index) => `task/${index}`),
  );
  mockDatabase.getMany.mockImplementation(async (keys) =>
    Object.fromEntries(keys.map((key) => [key, '{}'])),
  );

  const entries = await createStorageService().getAll();

  expect(Object.keys(entries)).toHaveLength(1001);
  expect(mockDatabase.getMany.mock.calls.map(([keys]) => keys.length)).toEqual([400, 400, 201]);
});

test('omits a key that was removed during the read', async () => {
  mockDatabase.getAllKeys.mockResolvedValue(['draft', 'cursor']);
  mockDatabase.getMany.mockResolvedValue({ draft: '', cursor: null });

  await expect(createStorageService().getAll()).resolves.toEqual({ draft: '' });
});

test('writes all entries in one atomic call', async () => {
  await createStorageService().setMany({ draft: 'Book venue', cursor: '7' });

  expect(mockDatabase.setMany.mock.calls).toEqual([[{ draft: 'Book venue', cursor: '7' }]]);
});

test('rejects when the write fails', async () => {
  mockDatabase.setMany.mockRejectedValue(new Error('database or disk is full'));

  await expect(createStorageService().setMany({ draft: 'a' })).rejects.toThrow('disk is full');
});

test('removes the given keys', async () => {
  await createStorageService().removeMany(['draft', 'cursor']);

  expect(mockDatabase.removeMany.mock.calls).toEqual([[['draft', 'cursor']]]);
});
