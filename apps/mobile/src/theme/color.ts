type Rgb = [number, number, number];

const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)) as Rgb;

/** `#RRGGBB` at an opacity. */
export const translucent = (hex: string, opacity: number) =>
  `rgba(${channels(hex).join(',')},${opacity})`;

/** The solid colour seen when `top` lies on `ground` at an opacity. Both are `#RRGGBB`. */
export function overlay(top: string, ground: string, opacity: number): string {
  const below = channels(ground);
  const mixed = channels(top).map((value, at) => value * opacity + below[at]! * (1 - opacity));
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}
