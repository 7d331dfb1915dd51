import { scriptPage, scriptText, setListPage, setListText, type Paper } from '../paper';

function paperOf(text: string, formats = []): Paper {
  const named = { label: text, title: text, note: text };
  return {
    name: text,
    language: 'en',
    summary: 'Total 1:45',
    columns: { start: 'Start', entry: 'Bit', length: 'Length' },
    entries: [
      { ...named, startSec: 0, seconds: 45, estimated: true, writing: { body: text, formats } },
      {
        ...named,
        label: 'Crowd',
        title: 'Crowd',
        startSec: 45,
        seconds: 60,
        estimated: false,
        writing: null,
      },
    ],
  };
}

test.each([setListPage, scriptPage])('what the comic wrote stays text on the page: %p', (page) => {
  const html = page(paperOf('</title><img src=x> & "so on"'));
  expect(html).not.toContain('<img');
  expect(html.match(/<\/title>/g)).toHaveLength(1);
  expect(html).toContain('&#60;img src=x&#62; &#38; &#34;so on&#34;');
});

test('the script keeps overlapping styles and sets stage directions apart', () => {
  const formats = [
    { start: 0, end: 4, style: 'bold' },
    { start: 2, end: 6, style: 'italic' },
  ];
  expect(scriptPage(paperOf('abcdef [sip]', formats))).toContain(
    '<b>ab</b><i><b>cd</b></i><i>ef</i> <small>[sip]</small>',
  );
});

test('plain text gives start times and lengths, with estimates marked', () => {
  expect(setListText(paperOf('Gym'))).toBe(
    'Gym\nTotal 1:45\n\n0:00  Gym (~0:45)\n0:45  Crowd (1:00)',
  );
  expect(scriptText(paperOf('Gym'))).toContain('0:00  Gym (~0:45)\nGym\n\n0:45  Crowd (1:00)');
});

test.each([
  ['a short cue is as large as its row allows', 'GYM', 2, 30, 1],
  ['a long cue takes two lines in a short set', 'THE GYM THAT MISSES ME TERRIBLY', 2, 26, 2],
  ['a long cue shrinks in a set of twenty', 'The gym that misses me terribly, alas', 20, 17, 1],
  ['no cue is too small to read', 'ha '.repeat(40), 20, 16, 1],
])('%s', (_name, cue, count, sizePt, lines) => {
  const paper = paperOf(cue);
  expect(setListPage({ ...paper, entries: Array(count).fill(paper.entries[0]) })).toContain(
    `font-size: ${sizePt}pt; -webkit-line-clamp: ${lines}`,
  );
});
