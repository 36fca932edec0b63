import {v5 as createUuidV5} from 'uuid';
import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  fractionSchema,
  rectSchema,
  sha256Schema,
  uuidSchema,
} from '../schemas.js';

/**
 * @typedef {{rects: object[]} | {width: number, points: number[][]}} MarkupPath Lines of text, or
 *   `[x, y, pressure]` points. All are in page fractions, and `width` is a fraction of the page width.
 */

export const Visibility = Object.freeze({TRIBUNAL: 'tribunal', TEAM: 'team'});

/** These keep a record under the server's payload limit of 256 KiB, also when it is encrypted. */
export const MAX_STROKE_POINT_COUNT = 6000;
export const MAX_HIGHLIGHT_RECT_COUNT = 1000;
export const MAX_NOTE_LENGTH = 20000;

const rectsPathSchema = v.object({
  rects: v.pipe(
    v.array(rectSchema),
    v.nonEmpty(),
    v.maxLength(MAX_HIGHLIGHT_RECT_COUNT),
  ),
});

const pointsPathSchema = v.object({
  width: v.pipe(fractionSchema, v.gtValue(0)),
  points: v.pipe(
    v.array(v.strictTuple([fractionSchema, fractionSchema, fractionSchema])),
    v.nonEmpty(),
    v.maxLength(MAX_STROKE_POINT_COUNT),
  ),
});

/** A marking without the `id`, `authorId` and `updatedAt` of its sync record. */
export const markupContentSchema = v.object({
  exhibitId: uuidSchema,
  documentSha256: sha256Schema,
  page: createIntegerSchema(1),
  kind: v.picklist(['highlight', 'ink']),
  path: v.union([rectsPathSchema, pointsPathSchema]),
  colour: v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/)),
  visibility: v.enum(Visibility),
  createdAt: createIntegerSchema(0),
});

/** A note without the fields of its sync record. A cleared note has an empty `body`. */
export const noteContentSchema = v.object({
  exhibitId: uuidSchema,
  body: createTextSchema(MAX_NOTE_LENGTH),
});

/** Derives the id on which all tablets of one author agree. */
export function getNoteId(exhibitId, authorId) {
  return createUuidV5(authorId, exhibitId);
}

/** Names one page of one version of an exhibit. */
export function getPageKey({exhibitId, documentSha256, page}) {
  return `${exhibitId}:${documentSha256}:${page}`;
}
