import { mergeNotes } from '@notebook/domain/shows/notes';
import * as v from 'valibot';
import type { Notebook } from '../db/notebook';
import type { Patch } from '../db/transaction';
import type { DraftStore } from './draftStore';

const NOTES_PREFIX = 'notes/';
const FIELDS_PREFIX = 'fields/';
const fieldsSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown()));
const notesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ text: v.string(), replaces: v.array(v.string()) }),
);
type Draft = v.InferOutput<typeof notesSchema>;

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
  const key = `${NOTES_PREFIX}${kind}/${id}`;
  const left = v.safeParse(notesSchema, drafts.get(key));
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

export type FieldsKind = 'set' | 'show' | 'venue' | 'booker';

/**
 * Changes fields of a record. A draft holds them until the database answers, because a field that
 * is confirmed by its page closing has no time to wait for that.
 */
export async function saveFields<K extends FieldsKind>(
  { notebook, drafts }: Storage,
  kind: K,
  id: string,
  fields: Patch<K>,
): Promise<void> {
  const key = `${FIELDS_PREFIX}${kind}/${id}/${Object.keys(fields).join()}`;
  const draft = JSON.stringify(fields);
  drafts.set(key, draft);
  try {
    await notebook.write((tx) => tx.patch(kind, [id], fields));
  } finally {
    // Also after a failure, which is shown: replayed days later, it could undo a newer change.
    if (drafts.get(key) === draft) drafts.remove(key);
  }
}

/** Saves what the last run left. Notes that cannot be saved stay, and their field shows them. */
export async function recoverDrafts(storage: Storage): Promise<void> {
  await Promise.allSettled(
    storage.drafts.keys().map(async (key) => {
      const [, kind, id = ''] = key.split('/');
      if (key.startsWith(NOTES_PREFIX)) {
        await openNotesDraft(storage, { kind, id } as NotesOwner).save();
      } else if (key.startsWith(FIELDS_PREFIX)) {
        const fields = v.parse(fieldsSchema, storage.drafts.get(key));
        await saveFields(storage, kind as FieldsKind, id, fields);
      }
    }),
  );
}
