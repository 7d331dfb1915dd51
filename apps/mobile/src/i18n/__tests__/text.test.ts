import { i18n } from '..';
import { dateText } from '../dates';
import * as en from '../locales/en';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

const justPastMidnight = new Date(2027, 2, 15, 0, 5).getTime();

test.each([
  [new Date(2027, 2, 15, 0, 0), 'Today'],
  [new Date(2027, 2, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 13, 23, 59), 'Mar 13'],
  [new Date(2026, 11, 31), 'Dec 31, 2026'],
])('%p is written by its calendar day, as %s', (date, text) => {
  expect(dateText(date.getTime(), justPastMidnight)).toBe(text);
});

test('the interface has no emoji', () => {
  expect(JSON.stringify({ ...en }).match(/\p{Emoji_Presentation}|\uFE0F/gu)).toBeNull();
});

test('every count is written with its thousands grouped', () => {
  expect(i18n.t('library:select.count', { count: 20_001 })).toBe('20,001 selected');
  expect(JSON.stringify({ ...en })).not.toContain('{{count}}');
});
