import * as v from 'valibot';
import {RecordKind} from 'database/syncRepository';
import {
  getNoteId,
  markupContentSchema,
  noteContentSchema,
} from 'domain/markup/content';
import {createIntegerSchema, serverIdSchema} from 'domain/schemas';

// The last instant that Date can represent.
const timestampSchema = v.pipe(createIntegerSchema(0), v.maxValue(8.64e15));

const recordSchema = v.object({
  id: serverIdSchema,
  kind: v.enum(RecordKind),
  authorId: serverIdSchema,
  authorEmail: v.string(),
  updatedAt: timestampSchema,
  deleted: v.boolean(),
  payload: v.nullable(v.string()),
});

// A stroke's outline is computed in units of its width, so a smaller one can overflow.
const MIN_STROKE_WIDTH = 1e-5;

const receivedMarkupSchema = v.pipe(
  v.object({...markupContentSchema.entries, createdAt: timestampSchema}),
  v.check(({path}) => 'rects' in path || path.width >= MIN_STROKE_WIDTH),
);

function parseMarkupContent(record, codec) {
  return record.deleted
    ? null
    : v.parse(receivedMarkupSchema, codec.decode(record));
}

/** A note has no tombstone, and its id is derived from its author, so it cannot replace another's. */
function parseNoteContent(record, codec) {
  const content = v.parse(noteContentSchema, codec.decode(record));
  if (record.id !== getNoteId(content.exhibitId, record.authorId)) {
    throw new Error(`note ${record.id} is not of author ${record.authorId}`);
  }
  return content;
}

/** Returns a record of the server with its `content` (null for a tombstone), or null if it is malformed. */
export function parseRecord(value, codec) {
  try {
    const record = v.parse(recordSchema, value);
    const parseContent =
      record.kind === RecordKind.NOTE ? parseNoteContent : parseMarkupContent;
    return {...record, content: parseContent(record, codec)};
  } catch {
    return null;
  }
}
