import { readCapture } from '@notebook/domain/capture/hashtags';
import type { Services } from '../services';
import { createBit } from './createBit';
import { ensureLabels } from './labels';

/** Text on its way to being a bit. Its id is chosen first, so saving it twice makes one bit. */
export interface Capture {
  bitId: string;
  text: string;
}

/** The half-typed text of the capture field. */
export const TYPED_DRAFT_KEY = 'capture/typed';
const UNSAVED_PREFIX = 'capture/unsaved/';

/** Holds a capture where a closing page cannot lose it, until `saveCaptures` has stored it. */
export function holdCapture({ drafts, newId }: Services, text: string): Capture {
  const bitId = newId();
  drafts.set(UNSAVED_PREFIX + bitId, text);
  return { bitId, text };
}

export function heldCaptures({ drafts }: Services): Capture[] {
  return drafts
    .keys()
    .filter((key) => key.startsWith(UNSAVED_PREFIX))
    .map((key) => ({ bitId: key.slice(UNSAVED_PREFIX.length), text: drafts.get(key) ?? '' }));
}

export async function saveCaptures({ notebook, drafts }: Services, captures: Capture[]) {
  await notebook.write(async (tx) => {
    const saved = await tx.envelopes(
      'bit',
      captures.map(({ bitId }) => bitId),
    );
    const labels = await tx.all('label');
    for (const { bitId, text } of captures) {
      if (saved.has(bitId)) continue;
      const { body, labelNames } = readCapture(text, labels);
      createBit(tx, { id: bitId, labelIds: await ensureLabels(tx, labelNames) }, { body });
    }
  });
  for (const { bitId } of captures) drafts.remove(UNSAVED_PREFIX + bitId);
}

const LINK_DRAFT_KEY = 'capture/link';

/** The same text gives the same bit until `forgetLink`, so a reload in between makes no second. */
export function captureFromLink({ drafts, newId }: Services, text: string): Capture {
  const earlier = JSON.parse(drafts.get(LINK_DRAFT_KEY) ?? 'null') as Capture | null;
  const capture = earlier?.text === text ? earlier : { bitId: newId(), text };
  drafts.set(LINK_DRAFT_KEY, JSON.stringify(capture));
  return capture;
}

export const forgetLink = ({ drafts }: Services) => drafts.remove(LINK_DRAFT_KEY);
