import { testDevice } from '@/test-utils/testDevice';
import { createBit } from '../../material/createBit';
import { ALL_BITS, readBitPage } from '../bitList';

/** More than the derived tables take in one step. */
const COUNT = 2_100;

it('lists and finds every bit of a write that takes several steps', async () => {
  const { notebook } = await testDevice();
  const ids = Array.from({ length: COUNT }, (_, index) => `bit-${index}`);
  async function expectListed(count) {
    for (const query of ['', 'laundry socks']) {
      const stretch = { filter: { ...ALL_BITS, query }, offset: 0, limit: 1 };
      const page = await notebook.read((db) => readBitPage(db, stretch));
      expect(page).toMatchObject({ count, totalSeconds: count * 30 });
    }
  }

  await notebook.write((tx) => {
    for (const id of ids) {
      createBit(tx, { id, labelIds: ['late'] }, { body: 'My socks split up.', targetSec: 30 });
    }
    tx.put('label', { id: 'late', name: 'Laundry', color: 'red' });
  });
  await expectListed(COUNT);
  const undo = await notebook.undoable((tx) => tx.patch('bit', ids.slice(1), { deleted: true }));
  await expectListed(1);
  await undo();
  await expectListed(COUNT);
});
