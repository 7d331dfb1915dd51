const padded = (value: number, digits: number) => String(value).padStart(digits, '0');

/** The calendar day, as "2027-03-04", that an instant falls on where the device is. */
export function dayOf(instant: number): string {
  const date = new Date(instant);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part, index) => padded(part, index === 0 ? 4 : 2)).join('-');
}

/** A local instant inside the day. `new Date(day)` is midnight in UTC: the day before, in America. */
export const noonOf = (day: string) => new Date(`${day}T12:00:00`).getTime();
