const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `m:ss`, or `h:mm:ss` from an hour up. */
export function clockText(totalSeconds: number): string {
  const whole = Math.floor(totalSeconds);
  const minutes = Math.floor(whole / 60);
  const seconds = twoDigits(whole % 60);
  return minutes < 60
    ? `${minutes}:${seconds}`
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${seconds}`;
}
