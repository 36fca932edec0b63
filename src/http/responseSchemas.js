import {z} from 'zod';

const licenceFields = {
  licenceType: z.enum(['trial', 'firm', 'none']),
  trialStartedAt: z.int(),
  licenceExpiresAt: z.int(),
};

export const errorSchema = z.object({code: z.string(), message: z.string()});

export const noContentSchema = z.literal('').transform(() => undefined);

export const sessionSchema = z.object({
  token: z.string().min(1),
  user: z.object({id: z.guid(), email: z.string(), ...licenceFields}),
  serverTime: z.int(),
});

export const licenceSchema = z.object({...licenceFields, serverTime: z.int()});

export const serverMatterSchema = z.object({
  id: z.guid(),
  title: z.string(),
  caseNumber: z.string(),
  revision: z.int(),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  encrypted: z.boolean(),
  updatedAt: z.int(),
});

export const matterListSchema = z.object({
  matters: z.array(serverMatterSchema),
});

/** Records are validated one by one where they are merged, so that a malformed one fails alone. */
export const syncResponseSchema = z.object({
  results: z.array(z.looseObject({id: z.string(), status: z.string()})),
  records: z.array(z.unknown()),
  revision: z.int(),
  hasMore: z.boolean(),
});

export const announcementSchema = z.object({revision: z.int()});
