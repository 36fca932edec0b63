import * as v from 'valibot';
import {
  createIntegerSchema,
  serverIdSchema,
  sha256Schema,
} from 'domain/schemas';

const integerSchema = createIntegerSchema();

const licenceFields = {
  licenceType: v.picklist(['trial', 'firm', 'none']),
  trialStartedAt: integerSchema,
  licenceExpiresAt: integerSchema,
};

export const errorSchema = v.object({code: v.string(), message: v.string()});

export const noContentSchema = v.pipe(
  v.literal(''),
  v.transform(() => undefined),
);

export const sessionSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  user: v.object({id: serverIdSchema, email: v.string(), ...licenceFields}),
  serverTime: integerSchema,
});

export const licenceSchema = v.object({
  ...licenceFields,
  serverTime: integerSchema,
});

export const serverMatterSchema = v.object({
  id: serverIdSchema,
  title: v.string(),
  caseNumber: v.string(),
  revision: integerSchema,
  sizeBytes: createIntegerSchema(0),
  sha256: sha256Schema,
  encrypted: v.boolean(),
  updatedAt: integerSchema,
});

export const matterListSchema = v.object({
  matters: v.array(serverMatterSchema),
});

/** Records are validated one by one where they are merged, so that a malformed one fails alone. */
export const syncResponseSchema = v.object({
  results: v.array(v.looseObject({id: v.string(), status: v.string()})),
  records: v.array(v.unknown()),
  revision: integerSchema,
  hasMore: v.boolean(),
});

export const announcementSchema = v.object({revision: integerSchema});
