import { mergeInk } from '@notebook/domain/drawing/strokes';
import { bitSchema } from '@notebook/domain/records/bit';
import { strokeSchema } from '@notebook/domain/records/drawing';
import { count, id } from '@notebook/domain/records/fields';
import { versionSchema, writingSchema } from '@notebook/domain/records/version';
import * as v from 'valibot';

const bitFieldsSchema = v.partial(
  v.pick(bitSchema, ['title', 'cue', 'notes', 'status', 'labelIds', 'activeVersionId']),
);
export type BitFields = v.InferOutput<typeof bitFieldsSchema>;

const versionEditSchema = v.object({
  id,
  fields: v.partial(v.pick(versionSchema, ['name', 'targetSec', 'createdAt'])),
  writing: v.optional(writingSchema),
  /** Fingerprints of the texts that `writing` may replace: those that the editor has seen. */
  replaces: v.array(v.string()),
  ink: v.optional(v.object({ added: v.array(strokeSchema), erased: v.array(strokeSchema) })),
});
export type VersionEdit = v.InferOutput<typeof versionEditSchema>;

/** What has changed in one bit and is not yet in the database. Records that are missing are made. */
const bitEditSchema = v.object({
  bitId: id,
  /** Rises with every change on this device, to tell a draft that has since been saved. */
  number: count,
  fields: bitFieldsSchema,
  versions: v.array(versionEditSchema),
});
export type BitEdit = v.InferOutput<typeof bitEditSchema>;

const draftSchema = v.pipe(v.string(), v.parseJson(), bitEditSchema);

export function parseBitEdit(draft: string | null): BitEdit | undefined {
  const result = v.safeParse(draftSchema, draft);
  return result.success ? result.output : undefined;
}

/** One edit that does what `earlier` and then `later` would. */
export function mergeEdits(earlier: BitEdit | undefined, later: BitEdit): BitEdit {
  if (!earlier) return later;
  const versions = new Map(earlier.versions.map((version) => [version.id, version]));
  for (const version of later.versions) {
    const before = versions.get(version.id);
    versions.set(version.id, {
      id: version.id,
      fields: { ...before?.fields, ...version.fields },
      writing: version.writing ?? before?.writing,
      replaces: [...new Set([...(before?.replaces ?? []), ...version.replaces])],
      ink:
        before?.ink && version.ink
          ? mergeInk(before.ink, version.ink)
          : (version.ink ?? before?.ink),
    });
  }
  const fields = { ...earlier.fields, ...later.fields };
  return { ...later, fields, versions: [...versions.values()] };
}
