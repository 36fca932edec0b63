import {z} from 'zod';
import {RecordKind} from 'database/syncRepository';
import {
  getNoteId,
  markupContentSchema,
  noteContentSchema,
} from 'domain/markup/content';

// The last instant that Date can represent.
const timestampSchema = z.int().min(0).max(8.64e15);

const recordSchema = z.object({
  id: z.guid(),
  kind: z.enum(RecordKind),
  authorId: z.guid(),
  authorEmail: z.string(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  payload: z.string().nullable(),
});

// A stroke's outline is computed in units of its width, so a smaller one can overflow.
const MIN_STROKE_WIDTH = 1e-5;

const receivedMarkupSchema = markupContentSchema
  .extend({createdAt: timestampSchema})
  .refine(({path}) => path.rects || path.width >= MIN_STROKE_WIDTH);

function parseMarkupContent(record, codec) {
  return record.deleted
    ? null
    : receivedMarkupSchema.parse(codec.decode(record));
}

/** A note has no tombstone, and its id is derived from its author, so it cannot replace another's. */
function parseNoteContent(record, codec) {
  const content = noteContentSchema.parse(codec.decode(record));
  if (record.id !== getNoteId(content.exhibitId, record.authorId)) {
    throw new Error(`note ${record.id} is not of author ${record.authorId}`);
  }
  return content;
}

/** Returns a record of the server with its `content` (null for a tombstone), or null if it is malformed. */
export function parseRecord(value, codec) {
  try {
    const record = recordSchema.parse(value);
    const parseContent =
      record.kind === RecordKind.NOTE ? parseNoteContent : parseMarkupContent;
    return {...record, content: parseContent(record, codec)};
  } catch {
    return null;
  }
}
