import { labelKey, nextLabelColor, suggestLabels } from '../labelName';

it.each([
  ['  Airports ', 'airports'],
  ['#airports', 'AIRPORTS'],
  ['crowd   work', 'Crowd Work'],
  ['Straße', 'STRASSE'],
  ['cafe\u0301', 'Café'],
])('takes %j and %j for one label', (a, b) => expect(labelKey(a)).toBe(labelKey(b)));

it('keeps names apart that differ by an accent', () => {
  expect(labelKey('año')).not.toBe(labelKey('ano'));
});

it('suggests labels that start with the typed text before those that hold it', () => {
  const labels = ['Hair', 'Dating', 'Airports'].map((name) => ({ name }));
  expect(suggestLabels(labels, 'AIR')).toEqual([{ name: 'Airports' }, { name: 'Hair' }]);
});

it('gives a new label the least used colour', () => {
  expect(nextLabelColor([{ color: 'gold' }, { color: 'orange' }])).toBe('red');
});
