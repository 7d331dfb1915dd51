import { PACE_ID } from '@notebook/domain/records/pace';
import fc from 'fast-check';
import { testDevice } from '@/test-utils/testDevice';
import { createBit } from '../../material/createBit';
import { ALL_BITS, readBitPage } from '../bitList';
import { readLabels } from '../labelList';
import { destroyFromTrash } from '../trash';

const BITS = ['a', 'b', 'c'];
const LABELS = ['red', 'blue'];

const someBits = fc.subarray(BITS, { minLength: 1 });
const patch = (kind, ids, fields) =>
  fc.tuple(ids, fc.record(fields, { requiredKeys: [] })).map(
    ([chosen, changes]) =>
      (tx) =>
        tx.patch(kind, chosen, changes),
  );

const edit = fc.oneof(
  patch('bit', someBits, {
    deleted: fc.boolean(),
    status: fc.constantFrom('idea', 'ready'),
    labelIds: fc.array(fc.constantFrom(...LABELS), { maxLength: 3 }),
  }),
  patch('version', someBits, {
    deleted: fc.boolean(),
    body: fc.nat(40).map((words) => 'word '.repeat(words)),
    targetSec: fc.constantFrom(null, 30, 90),
  }),
  patch('label', fc.subarray(LABELS), { deleted: fc.boolean() }),
  fc
    .integer({ min: 100, max: 200 })
    .map((wordsPerMinute) => (tx) => tx.put('pace', { id: PACE_ID, wordsPerMinute })),
  fc.constantFrom(...BITS).map((id) => (tx) => destroyFromTrash(tx, [{ kind: 'bit', id }])),
);

it("keeps the Library's count, total and label counts equal to its rows", async () => {
  const writes = fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(writes, async (steps) => {
      const { notebook } = await testDevice();
      await notebook.write((tx) => {
        for (const id of LABELS) tx.put('label', { id, name: id, color: 'red' });
        for (const id of BITS) createBit(tx, { id, labelIds: ['red'] }, { id, body: 'a b c d e' });
      });
      for (const edits of steps) {
        await notebook.write(async (tx) => {
          for (const apply of edits) await apply(tx);
        });
        const { rows, count, totalSeconds } = await notebook.read((db) =>
          readBitPage(db, { filter: ALL_BITS, offset: 0, limit: BITS.length }),
        );
        expect(count).toBe(rows.length);
        expect(totalSeconds).toBe(rows.reduce((sum, { seconds }) => sum + seconds, 0));
        for (const label of await notebook.read(readLabels)) {
          expect(label.count).toBe(rows.filter((row) => row.labelIds.includes(label.id)).length);
        }
      }
    }),
    { seed: 10, numRuns: 40 },
  );
});
