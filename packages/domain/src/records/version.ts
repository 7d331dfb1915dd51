import * as v from 'valibot';
import { BODY_MAX_CHARS } from '../limits';
import { count, id, instant, targetSec } from './fields';

export const TEXT_STYLES = ['bold', 'italic', 'underline'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

const formatSchema = v.object({ start: count, end: count, style: v.picklist(TEXT_STYLES) });
export type Format = v.InferOutput<typeof formatSchema>;

const alternateSchema = v.object({ id, text: v.string() });
export type Alternate = v.InferOutput<typeof alternateSchema>;

const spanSchema = v.object({
  id,
  start: count,
  end: count,
  /** The phrase was deleted from the body. Its alternates and their ratings live on. */
  detached: v.boolean(),
  activeAlternateId: id,
  alternates: v.array(alternateSchema),
});
export type AltSpan = v.InferOutput<typeof spanSchema>;

/** `body` holds the active alternates. Formats and spans are ranges over it, in UTF-16 units. */
export const writingSchema = v.object({
  body: v.pipe(v.string(), v.maxLength(BODY_MAX_CHARS)),
  formats: v.array(formatSchema),
  spans: v.array(spanSchema),
});
export type Writing = v.InferOutput<typeof writingSchema>;

export const versionSchema = v.object({
  id,
  bitId: id,
  name: v.string(),
  ...writingSchema.entries,
  targetSec: v.nullable(targetSec),
  createdAt: instant,
});
export type Version = v.InferOutput<typeof versionSchema>;
