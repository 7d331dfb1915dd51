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
