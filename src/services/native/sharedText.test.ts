import NativeSharedText from '../../specs/NativeSharedText';
import { createSharedTextService } from './sharedText';

jest.mock('../../specs/NativeSharedText', () => ({
  getEntries: jest.fn(),
  acknowledgeEntry: jest.fn(),
}));

test('returns the queued entries', async () => {
  const entry = { id: 'entry-1', title: '', text: 'Buy stamps', url: '', sharedAt: 1 };
  jest.mocked(NativeSharedText.getEntries).mockResolvedValue([entry]);

  await expect(createSharedTextService().getEntries()).resolves.toEqual([entry]);
});

test('rejects when the queue cannot remove an entry', async () => {
  jest.mocked(NativeSharedText.acknowledgeEntry).mockRejectedValue({ code: 'queue_failed' });

  await expect(createSharedTextService().acknowledgeEntry('entry-1')).rejects.toEqual({
    code: 'queue_failed',
  });
  expect(NativeSharedText.acknowledgeEntry).toHaveBeenCalledWith('entry-1');
});
