import { trackRecords } from '../../ratings/trackRecord';
import { holdsWords } from '../../search/holdsWords';
import { dayOf, noonOf } from '../../time/day';
import { lastToldOn } from '../log';
import { isSameName } from '../names';
import { mergeNotes } from '../notes';
import { performedOf } from '../snapshot';

const told = (bitId, more = {}) => ({
  bitId,
  versionId: null,
  stars: null,
  alternates: [],
  ...more,
});

test('a snapshot holds the active alternates in the order told, and none whose phrase was cut', () => {
  const span = (id, start, detached = false) => ({
    start,
    detached,
    activeAlternateId: `${id}2`,
    alternates: [1, 2].map((number) => ({ id: `${id}${number}`, text: `${id} ${number}` })),
  });
  const spans = [span('tag', 9), span('cut', 4, true), span('punch', 2)];
  const writing = { id: 'v', bitId: 'b', name: 'A', body: 'Words', spans };
  expect(performedOf({ id: 'e', title: 'T', seconds: 5, writing }).alternates).toEqual([
    { id: 'punch2', text: 'punch 2', stars: null },
    { id: 'tag2', text: 'tag 2', stars: null },
  ]);
});

test('a skipped bit counts for nothing, and neither do its alternates', () => {
  const skipped = told('a', { stars: 1, skipped: true, alternates: [{ id: 'tag', stars: 1 }] });
  expect(trackRecords([{ snapshot: [skipped] }, { snapshot: [told('a', { stars: 5 })] }])).toEqual({
    a: { count: 1, mean: 5 },
  });
});

test('a bit was last told on its latest past show where it was not skipped', () => {
  const shows = [
    { date: '2027-01-05', snapshot: [told('a', { skipped: true }), told('b'), told(null)] },
    { date: '2026-11-02', snapshot: [told('a'), told('b')] },
    { date: '2027-02-01', snapshot: [told('a'), told('c')] },
  ];
  expect(lastToldOn(shows, '2027-01-05')).toEqual({ a: '2026-11-02', b: '2027-01-05' });
});

test('a day runs from local midnight to local midnight', () => {
  expect(dayOf(new Date(2027, 2, 4, 23, 59).getTime())).toBe('2027-03-04');
  expect(dayOf(new Date(2027, 2, 5, 0, 1).getTime())).toBe('2027-03-05');
  expect(dayOf(noonOf('2028-02-29'))).toBe('2028-02-29');
});

test.each([
  ['replace what they were typed over', 'Cold', 'Warm', ['Cold'], 'Warm'],
  ['can be emptied', 'Cold', '', ['Cold'], ''],
  ['keep what arrived from elsewhere', 'Heckler', 'Warm', [''], 'Heckler\n\nWarm'],
  ['go on growing under it', 'Heckler\n\nWarm', 'Warm room', ['Warm'], 'Heckler\n\nWarm room'],
  ['from a stale draft leave the longer text alone', 'Warm room', 'Warm', [''], 'Warm room'],
])('typed notes %s', (_title, stored, typed, replaces, merged) => {
  expect(mergeNotes(stored, typed, replaces)).toBe(merged);
});

test('names are matched without regard to case, accents or apostrophes', () => {
  expect(isSameName('Zoë’s  Café', "zoe's cafe")).toBe(true);
  expect(isSameName('The Cellar', 'Cellar')).toBe(false);
  expect(holdsWords('The Cellar · Leeds', 'leeds cell')).toBe(true);
  expect(holdsWords('The Cellar · Leeds', 'york')).toBe(false);
});
