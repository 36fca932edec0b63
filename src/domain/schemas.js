// The value schemas that bundles, markings and the server's responses have in common.
import {validate as isUuid} from 'uuid';
import * as v from 'valibot';

export function createIntegerSchema(minValue = Number.MIN_SAFE_INTEGER) {
  return v.pipe(v.number(), v.safeInteger(), v.minValue(minValue));
}

/** `maxLength` is in code points. They are counted only in a long text, since counting is slow. */
export function createTextSchema(maxLength) {
  const codePointSchema = v.pipe(v.string(), v.maxCodePoints(maxLength));
  return v.pipe(
    v.string(),
    v.check(
      text => text.length <= maxLength || v.is(codePointSchema, text),
      `longer than ${maxLength} characters`,
    ),
  );
}

/** An RFC 9562 UUID, as deriving an exhibit's id requires. */
export const uuidSchema = v.pipe(v.string(), v.check(isUuid, 'not a UUID'));

/** An id from the server, which unlike `v.uuid()` accepts any version and variant. */
export const serverIdSchema = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'not a UUID'),
);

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
