import { completeTag, readCapture, tagAtCaret } from '../hashtags';

describe('reading a capture', () => {
  it.each([
    ['Why is it called a terminal? #airports', 'Why is it called a terminal?', ['airports']],
    ['Gate change #airports, #travel', 'Gate change', ['airports', 'travel']],
    ['#airports Nobody runs well in socks', 'Nobody runs well in socks', ['airports']],
    ['#airports are malls with deadlines', 'airports are malls with deadlines', ['airports']],
    ['I hate #airports. And #gyms too', 'I hate airports. And gyms too', ['airports', 'gyms']],
    ["#mom's rules", "mom's rules", ['mom']],
    ['Setup\r\n#dark #new\r\n\r\nPunch', 'Setup\n\nPunch', ['dark', 'new']],
    ['#airports', 'airports', ['airports']],
    ['Ein Witz #Müll-Trennung', 'Ein Witz', ['Müll-Trennung']],
    ['我的猫很胖#宠物', '我的猫很胖', ['宠物']],
  ])('parts %j into text and labels', (text, body, labelNames) => {
    expect(readCapture(text, [])).toEqual({ body, labelNames });
  });

  it.each([
    'I am her #1 fan',
    'C# is f#cked',
    'see a.example/#top',
    'a # b ##c',
    `#${'a'.repeat(41)}`,
  ])('leaves %j as text', (text) =>
    expect(readCapture(text, [])).toEqual({ body: text, labelNames: [] }),
  );

  it('reads a tag as the label that it spells', () => {
    const labels = [{ name: 'Crowd work' }, { name: 'Q&A' }];
    expect(readCapture('Hi #crowd_work #q-a', labels).labelNames).toEqual(['Crowd work', 'Q&A']);
  });
});

describe('suggesting a tag', () => {
  it.each([
    ['joke #', ''],
    ['joke #air', 'air'],
    ['joke #air ', null],
    ['joke #1', null],
    ['C#', null],
  ])('finds the tag at the end of %j', (text, tag) => {
    expect(tagAtCaret(text, text.length)).toBe(tag);
  });

  it('completes the tag at the caret and keeps what follows', () => {
    expect(completeTag('a #cr and b', 5, 'Crowd work')).toBe('a #Crowd-work and b');
  });
});
