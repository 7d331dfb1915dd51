import { SHARED_ENTRIES_MAX, type SharedItem } from '@notebook/domain/records/share';
import { MESSAGE_MAX_BYTES } from '@notebook/domain/sharing/messages';

export const SHARED_MEDIA_MAX_BYTES = 4 * 2 ** 30;
/** What an offer holds besides its item, with room to spare. */
const OFFER_FIELDS_BYTES = 1_000;

/** How many shares, or comments on one, are taken from a place that others can write to. */
export const TAKEN_MAX = 500;

/** The other side would ignore it, so it is not sent. */
export class ShareLimitError extends Error {
  constructor(readonly limit: 'text' | 'clip' | 'shares') {
    super(`Past the limit on ${limit}.`);
  }
}

/** False for an item that the recipient would ignore, with no word to either side. */
export function fitsInShare(item: SharedItem): boolean {
  if (item.type === 'set' && item.entries.length > SHARED_ENTRIES_MAX) return false;
  const { length } = new TextEncoder().encode(JSON.stringify(item));
  return length + OFFER_FIELDS_BYTES <= MESSAGE_MAX_BYTES;
}
