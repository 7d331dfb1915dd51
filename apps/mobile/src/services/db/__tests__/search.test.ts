import { findMatches } from '@notebook/domain/search/matches';
import { parseQuery } from '@notebook/domain/search/query';
import fc from 'fast-check';
import { testDevice } from '@/test-utils/testDevice';
import { createBit } from '../../material/createBit';
import { ensureLabels } from '../../material/labels';
import { ALL_BITS, readBitPage, readMatchingIds } from '../bitList';
import { SCORED_MAX_BITS } from '../bitOrder';

async function notebookOf(bodies) {
  const { notebook } = await testDevice();
  await notebook.write((tx) =>
    bodies.forEach((body, n) => createBit(tx, { id: `${n}` }, { body })),
  );
  return notebook;
}

const search = (notebook, query, offset = 0) =>
  notebook.read((db) => readBitPage(db, { filter: { ...ALL_BITS, query }, offset, limit: 50 }));

describe.each([
  [
    'apostrophes',
    ['I can’t swim', 'I can swim', "l'avion d'O'Brien"],
    { "can't": [0], cant: [0], 'can’t': [0], canʼt: [0], avion: [2], brien: [2], "l'avion": [2] },
  ],
  [
    'punctuation',
    [
      'my father-in-law works 24/7',
      'fish AND chips OR NOT',
      'what the h***',
      'plan b: near—far',
      'plan brunch',
      'bru** is 20% eggs',
      '200 eggs',
    ],
    {
      'father-in-law': [0],
      'father in law': [0],
      '24/7': [0],
      AND: [1],
      'NOT fish': [1],
      'h***': [2],
      '"fish': [1],
      '(chips': [1],
      '-chips': [1],
      'b: plan': [3],
      'NEAR(far': [3],
      far: [3],
      'bru**': [5],
      '20%': [5],
      '***': [],
    },
  ],
  [
    'compounds, open or closed',
    ['Stand-up on Wi\u2011Fi', 'standup is a job', 'U.S.A. for $1,000', 'usa 1000', '3.5 or 5-10'],
    {
      standup: [0, 1],
      'stand-up': [0, 1],
      'stand-u job': [],
      'job stand-u': [1],
      '"stand-up"': [0],
      wifi: [0],
      usa: [2, 3],
      'U.S.A.': [2, 3],
      1000: [2, 3],
      '$1,000': [2, 3],
      35: [],
      510: [],
    },
  ],
  [
    'phrases',
    ['hotel breakfast', 'breakfast at the hotel', 'hotel breakfasts'],
    {
      'hotel breakfast': [0, 1, 2],
      '"hotel breakfast"': [0],
      '“hotel breakfast”': [0],
      '„hotel breakfast“': [0],
      '『hotel breakfast』': [0],
      '"hotel break': [0, 2],
    },
  ],
  [
    'accents and case',
    [
      'Chloë in Wrocław',
      'ένας καφές',
      'die Straße',
      'İstanbul, Ørsted, Đà Nẵng',
      'ＦＵＬＬ ﬁsh soft\u00adware',
      'שָׁלוֹם',
      'cafe\u0301',
      'ज़रूर',
    ],
    {
      chloe: [0],
      WROCLAW: [0],
      καφες: [1],
      ΚΑΦΕΣ: [1],
      strasse: [2],
      STRAẞE: [2],
      'istanbul orsted da nang': [3],
      'full fish software': [4],
      שלום: [5],
      café: [6],
      जरूर: [7],
    },
  ],
  [
    'unspaced scripts',
    ['我奶奶的猫很老', '我哥哥的狗', 'カラオケでiPhoneを', 'ฉันชอบกินข้าว', '공항에서'],
    {
      '奶奶 猫': [0],
      '猫，奶奶': [0],
      狗: [1],
      奶猫: [],
      ｶﾗｵｹ: [2],
      iphone: [2],
      ข้าว: [3],
      공항: [4],
    },
  ],
  [
    'emoji',
    ['🔥closer', 'cold 👍🏽 ❤️', '🇮🇪', '★ keeper ♪'],
    { '🔥': [0], closer: [0], '👍': [1], '❤': [1], '🇮🇪': [2], '★': [3], '♪': [3] },
  ],
  [
    'a word still being typed',
    ['airport', 'airline food', 'chair'],
    {
      airp: [0],
      air: [0, 1],
      'air ': [0, 1],
      'food air': [1],
      'food a': [1],
      a: [0, 1],
      '"': [0, 1, 2],
    },
  ],
])('%s', (_name, bodies, finds) => {
  it.each(Object.entries(finds))('%s finds %j', async (query, expected) => {
    const { rows } = await search(await notebookOf(bodies), query);
    expect(rows.map(({ id }) => Number(id)).sort()).toEqual(expected);
    if (query !== '"') expect(rows.filter(({ hit }) => !hit?.titleMarks.length)).toEqual([]);
  });
});

it('names the place of each hit, and lets no phrase run from one place to the next', async () => {
  const { notebook } = await testDevice();
  await notebook.write(async (tx) => {
    const labelIds = await ensureLabels(tx, ['travel']);
    const { bit, version } = createBit(
      tx,
      { title: 'Socks', cue: 'TRAY', notes: 'slower', labelIds },
      { body: 'belt off' },
    );
    const alternates = [
      { id: 'a', text: 'darn' },
      { id: 'b', text: 'fiddlesticks' },
    ];
    const spans = [
      { id: 's', start: 0, end: 4, detached: false, activeAlternateId: 'a', alternates },
    ];
    tx.put('version', {
      ...version,
      id: 'clean',
      bitId: bit.id,
      name: 'Clean',
      body: 'darn',
      spans,
    });
  });
  const placeOf = async (query) => (await search(notebook, query)).rows[0]?.hit.place;
  const clean = { versionId: 'clean', versionName: 'Clean' };

  expect(await placeOf('socks')).toEqual({ kind: 'title' });
  expect(await placeOf('tray')).toEqual({ kind: 'cue' });
  expect(await placeOf('slower')).toEqual({ kind: 'notes' });
  expect(await placeOf('#travel')).toEqual({ kind: 'label' });
  expect(await placeOf('belt')).toMatchObject({ kind: 'version', versionName: 'A' });
  expect(await placeOf('socks darn')).toEqual({ kind: 'version', ...clean });
  expect(await placeOf('fiddle')).toEqual({ kind: 'alternate', ...clean });
  expect(await placeOf('"socks tray"')).toBeUndefined();
  expect(await placeOf('"socks ¶ tray"')).toBeUndefined();
});

it.each([3, SCORED_MAX_BITS + 1])('ranks a title above %i bodies, on every page', async (count) => {
  const notebook = await notebookOf([
    'Gym\nI went once',
    ...Array(count).fill('Monday\ngym gym gym'),
  ]);
  const ids = await notebook.read((db) => readMatchingIds(db, { ...ALL_BITS, query: 'gym' }));
  expect(ids[0]).toBe('0');
  expect(new Set(ids).size).toBe(count + 1);
  const last = await search(notebook, 'gym', count - 1);
  expect([last.count, last.rows.map(({ id }) => id)]).toEqual([count + 1, ids.slice(-2)]);
});

it.each(['z', 'z-'])('lists no bit for the half of a %s word that its title cuts', async (part) => {
  const notebook = await notebookOf([`${'ha '.repeat(30)}${part.repeat(200)}`, 'I catch some zzz']);
  const [{ title }] = (await search(notebook, 'ha')).rows;
  const half = title.match(/z/g).join('');
  for (const word of [half, half.slice(1)]) {
    expect(await search(notebook, `"${word}"`)).toMatchObject({ count: 0, rows: [] });
  }
});

it('raises no error for any input, and finds any text by itself', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...'"\'*^:()-+{}\\%_ \n\0\ud83d', 'AND', 'NEAR', '妈'),
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.string(),
  );
  const texts = fc.sample(
    fc.array(piece).map((pieces) => pieces.join('')),
    { seed: 11, numRuns: 250 },
  );
  const notebook = await notebookOf(texts);
  for (const [n, query] of [...texts, 'ab '.repeat(99) + 'c-'.repeat(99)].entries()) {
    await search(notebook, query);
    if (n === texts.length || parseQuery(query).length === 0) continue;
    expect(await notebook.read((db) => readMatchingIds(db, { ...ALL_BITS, query }))).toContain(
      `${n}`,
    );
    expect(findMatches(query, parseQuery(query))).not.toEqual([]);
  }
});

it('keeps the index equal to the records through edits, deletes and restores', async () => {
  const WORDS = ['apple', 'bread', 'cider', 'dates', 'eggs'];
  const word = fc.constantFrom(...WORDS);
  const bitId = fc.constantFrom('0', '1', '2');
  const deleted = fc.boolean();
  const edit = fc.oneof(
    fc.tuple(
      fc.constant('bit'),
      bitId,
      fc.record(
        { title: word, cue: word, notes: word, deleted, labelIds: fc.subarray(['label']) },
        { requiredKeys: [] },
      ),
    ),
    fc.tuple(
      fc.constant('version'),
      bitId.map((id) => `first${id}`),
      fc.record({ body: word }),
    ),
    fc.tuple(
      fc.constant('version'),
      bitId.map((id) => `second${id}`),
      fc.record({ body: word, deleted }),
    ),
    fc.tuple(fc.constant('bit'), bitId, fc.record({ status: fc.constantFrom('idea', 'ready') })),
    fc.tuple(fc.constant('label'), fc.constant('label'), fc.record({ name: word, deleted })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(edit, fc.boolean()), { minLength: 5, maxLength: 15 }),
      async (steps) => {
        const { notebook } = await testDevice();
        await notebook.write((tx) => {
          tx.put('label', { id: 'label', name: 'x', color: 'red' });
          for (const id of ['0', '1', '2']) {
            tx.put('version', {
              ...createBit(tx, { id }, { id: `first${id}` }).version,
              id: `second${id}`,
            });
          }
        });
        for (const [[kind, id, changes], undone] of steps) {
          const undo = await notebook.undoable((tx) => tx.patch(kind, [id], changes));
          if (undone) await undo();
          await notebook.read(async (db) => {
            const [bits, versions, labels] = [
              await db.all('bit'),
              await db.all('version'),
              await db.all('label'),
            ];
            const textsOf = (bit) => [
              bit.title,
              bit.cue,
              bit.notes,
              ...versions.filter((version) => version.bitId === bit.id).map(({ body }) => body),
              ...labels.filter((label) => bit.labelIds.includes(label.id)).map(({ name }) => name),
            ];
            const { rows } = await readBitPage(db, {
              filter: { ...ALL_BITS, status: 'ready' },
              offset: 0,
              limit: 3,
            });
            expect(rows.map(({ id, status }) => id + status).sort()).toEqual(
              bits
                .filter(({ status }) => status === 'ready')
                .map(({ id }) => `${id}ready`)
                .sort(),
            );
            for (const query of WORDS) {
              const expected = bits
                .filter((bit) => textsOf(bit).includes(query))
                .map((bit) => bit.id);
              expect((await readMatchingIds(db, { ...ALL_BITS, query })).sort()).toEqual(
                expected.sort(),
              );
            }
          });
        }
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});
