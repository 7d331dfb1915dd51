import { getLocales } from 'expo-localization';
import { i18n } from '.';

const DAY_MS = 86_400_000;
const PATTERNS = {
  thisYear: { day: 'numeric', month: 'short' },
  otherYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

// Making a formatter costs far more than using one, and lists format a date for each row.
const formatters: Partial<Record<keyof typeof PATTERNS, Intl.DateTimeFormat>> = {};

const dayNumber = (date: Date) =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

/** "Today", "Yesterday", "Mar 4" or "Mar 4, 2025", by the device's calendar day. */
export function dateText(instant: number | string, now = Date.now()): string {
  const date = new Date(instant);
  const today = new Date(now);
  const daysAgo = dayNumber(today) - dayNumber(date);
  if (daysAgo === 0) return i18n.t('date.today');
  if (daysAgo === 1) return i18n.t('date.yesterday');
  const pattern = date.getFullYear() === today.getFullYear() ? 'thisYear' : 'otherYear';
  formatters[pattern] ??= new Intl.DateTimeFormat(getLocales()[0].languageTag, PATTERNS[pattern]);
  return formatters[pattern].format(date);
}
