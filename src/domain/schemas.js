// The value schemas that bundles, markings and the server's responses have in common.
import {validate as isUuid} from 'uuid';
import * as v from 'valibot';

export function createIntegerSchema(minValue = Number.MIN_SAFE_INTEGER) {
  return v.pipe(v.number(), v.safeInteger(), v.minValue(minValue));
}

/** Unlike `v.uuid()`, it checks the version and variant, as deriving an exhibit's id requires. */
export const uuidSchema = v.pipe(v.string(), v.check(isUuid, 'not a UUID'));

/** An id that the server assigns, of any UUID version. */
export const serverIdSchema = v.pipe(v.string(), v.uuid());

export const sha256Schema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{64}$/, 'not a SHA-256 hash'),
);

export const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const rectSchema = v.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});

/** Formats the `path` of a schema issue like "exhibits[0].label". */
export function formatIssuePath(path) {
  return path
    .map(({type, key}) => (type === 'array' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
}
