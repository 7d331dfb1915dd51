import * as v from 'valibot';

/** An id and one or more extensions, such as `<id>.m4a`. It can name nothing outside its folder. */
const MEDIA_NAME_PATTERN = /^[\w-]{1,160}(\.\w{1,16}){0,3}$/;

export const mediaName = v.pipe(v.string(), v.regex(MEDIA_NAME_PATTERN));

export const isMediaName = (name: string) => MEDIA_NAME_PATTERN.test(name);

export function checkedMediaName(name: string): string {
  if (!isMediaName(name)) throw new RangeError(`Not the name of a media file: ${name}`);
  return name;
}
