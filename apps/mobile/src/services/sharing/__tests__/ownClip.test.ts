import { newRecording } from '@notebook/domain/records/recording';
import { testDevice } from '@/test-utils/testDevice';
import { readSharedItem, withOwnClip } from '../sharedItem';
import { ShareLimitError } from '../shareLimits';

jest.mock('../../recording/exportClip', () => ({
  async storeClip(_recording, _stem, media) {
    await media.write('clip.m4a', (append) => append(new Uint8Array(3)));
    return 'clip.m4a';
  },
}));

const SOURCE = { itemType: 'recording', itemId: 'take' };

it('keeps a cut clip only if its share is made', async () => {
  const device = await testDevice();
  const take = { id: 'take', kind: 'audio', source: 'show', file: 'take.m4a' };
  const item = await device.notebook.write((tx) => {
    tx.put('recording', newRecording({ ...take, durationMs: 9_000, createdAt: 1 }));
    return readSharedItem(tx, SOURCE);
  });

  const refuse = () => Promise.reject(new ShareLimitError('shares'));
  await expect(withOwnClip(device, SOURCE, item, refuse)).rejects.toThrow(ShareLimitError);
  expect(await device.media.list()).toEqual([]);

  expect(await withOwnClip(device, SOURCE, item, async ({ file }) => file)).toBe('clip.m4a');
  expect(await device.media.list()).toEqual(['clip.m4a']);
});
