import * as v from 'valibot';
import { TARGET_MAX_SEC, TARGET_MIN_SEC } from '../limits';

/** Ids also name files and appear in links, so they hold nothing that needs escaping. */
export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** Milliseconds since 1970, within what a Date can hold. */
export const instant = v.pipe(count, v.maxValue(8.64e15));
export const targetSec = v.pipe(count, v.minValue(TARGET_MIN_SEC), v.maxValue(TARGET_MAX_SEC));
export const stars = v.pipe(count, v.minValue(1), v.maxValue(5));
