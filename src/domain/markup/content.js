import {v5 as createUuidV5} from 'uuid';
import {z} from 'zod';

/**
 * @typedef {{rects: object[]} | {width: number, points: number[][]}} MarkupPath Lines of text, or
 *   `[x, y, pressure]` points. All are in page fractions, and `width` is a fraction of the page width.
 */

export const Visibility = Object.freeze({TRIBUNAL: 'tribunal', TEAM: 'team'});

/** These keep a record under the server's payload limit of 256 KiB, also when it is encrypted. */
export const MAX_STROKE_POINT_COUNT = 6000;
export const MAX_HIGHLIGHT_RECT_COUNT = 1000;
export const MAX_NOTE_LENGTH = 20000;

const fractionSchema = z.number().min(0).max(1);

const rectsPathSchema = z.object({
  rects: z
    .array(
      z.object({
        x: fractionSchema,
        y: fractionSchema,
        width: fractionSchema,
        height: fractionSchema,
      }),
    )
    .min(1)
    .max(MAX_HIGHLIGHT_RECT_COUNT),
});

const pointsPathSchema = z.object({
  width: fractionSchema.positive(),
  points: z
    .array(z.tuple([fractionSchema, fractionSchema, fractionSchema]))
    .min(1)
    .max(MAX_STROKE_POINT_COUNT),
});

/** A marking without the `id`, `authorId` and `updatedAt` of its sync record. */
export const markupContentSchema = z.object({
  exhibitId: z.uuid(),
  documentSha256: z.string().regex(/^[0-9a-f]{64}$/),
  page: z.int().positive(),
  kind: z.enum(['highlight', 'ink']),
  path: z.union([rectsPathSchema, pointsPathSchema]),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  visibility: z.enum(Visibility),
  createdAt: z.int().nonnegative(),
});

/** A note without the fields of its sync record. A cleared note has an empty `body`. */
export const noteContentSchema = z.object({
  exhibitId: z.uuid(),
  body: z.string().max(MAX_NOTE_LENGTH),
});

/** Derives the id on which all tablets of one author agree. */
export function getNoteId(exhibitId, authorId) {
  return createUuidV5(authorId, exhibitId);
}

/** Names one page of one version of an exhibit. */
export function getPageKey({exhibitId, documentSha256, page}) {
  return `${exhibitId}:${documentSha256}:${page}`;
}
