import { mergeNotes } from '@notebook/domain/shows/notes';
import * as v from 'valibot';
import type { Notebook } from '../db/notebook';
import type { DraftStore } from './draftStore';

const DRAFT_PREFIX = 'notes/';
const draftSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ text: v.string(), replaces: v.array(v.string()) }),
);
type Draft = v.InferOutput<typeof draftSchema>;

export interface NotesOwner {
  kind: 'show' | 'venue';
  id: string;
}

interface Storage {
  notebook: Notebook;
  drafts: DraftStore;
}

/** A record's notes while they are typed. Each key goes to a draft at once, so none is lost. */
export function openNotesDraft({ notebook, drafts }: Storage, { kind, id }: NotesOwner) {
  const key = `${DRAFT_PREFIX}${kind}/${id}`;
  const left = v.safeParse(draftSchema, drafts.get(key));
  let draft: Draft | null = left.success ? left.output : null;

  function hold(next: Draft | null) {
    draft = next;
    if (next) drafts.set(key, JSON.stringify(next));
    else drafts.remove(key);
  }

  return {
    unsaved: () => draft?.text,
    /** `shown` is what the field held before this key. */
    change: (text: string, shown: string) => hold({ text, replaces: draft?.replaces ?? [shown] }),
    /** Gives the notes as stored, or nothing if more has been typed since. */
    async save(): Promise<string | undefined> {
      if (!draft) return undefined;
      const { text, replaces } = draft;
      // The page may close before it hears whether this save held.
      const taken = { text, replaces: [...replaces.filter((it) => it !== text), text] };
      hold(taken);
      let notes = text;
      await notebook.write((tx) =>
        tx.patch(kind, [id], (stored) => {
          notes = mergeNotes(stored.notes, text, replaces);
          return { notes };
        }),
      );
      if (draft === taken) {
        hold(null);
        return notes;
      }
      const since = draft?.replaces.slice(Math.max(0, draft.replaces.indexOf(text)));
      if (draft && since) hold({ ...draft, replaces: since });
      return undefined;
    },
  };
}

/** Saves what the last run left. A draft that cannot be saved stays, and its field shows it. */
export async function recoverNotes(storage: Storage): Promise<void> {
  const keys = storage.drafts.keys().filter((key) => key.startsWith(DRAFT_PREFIX));
  await Promise.allSettled(
    keys.map((key) => {
      const [, kind, id] = key.split('/');
      return openNotesDraft(storage, { kind, id } as NotesOwner).save();
    }),
  );
}
