import { meanText, trackRecords } from '../trackRecord';

const told = (versionId, stars, alternates = []) => ({
  bitId: 'bit',
  versionId,
  stars,
  alternates,
});

test('a bit counts one rating a show, and its alternates do not count again', () => {
  expect(
    trackRecords([
      { snapshot: [told('a', 2, [{ id: 'tag', stars: 5 }]), told('b', 4)] },
      { snapshot: [told('a', 5, [{ id: 'other', stars: null }])] },
      { snapshot: [told('b', null)] },
    ]),
  ).toEqual({
    bit: { count: 2, mean: 4 },
    a: { count: 2, mean: 3.5 },
    b: { count: 1, mean: 4 },
    tag: { count: 1, mean: 5 },
  });
});

test('a mean has one decimal, with halves rounded up', () => {
  expect([4, 4.35, 10 / 3].map(meanText)).toEqual(['4.0', '4.4', '3.3']);
});
