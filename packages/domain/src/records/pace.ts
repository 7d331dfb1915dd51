import * as v from 'valibot';
import { WORDS_PER_MINUTE_MAX, WORDS_PER_MINUTE_MIN } from '../limits';
import { count } from './fields';

export const PACE_ID = 'speaking-pace';

/** A record rather than a device setting, so that totals agree on every device. */
export const paceSchema = v.object({
  id: v.literal(PACE_ID),
  wordsPerMinute: v.pipe(count, v.minValue(WORDS_PER_MINUTE_MIN), v.maxValue(WORDS_PER_MINUTE_MAX)),
});
